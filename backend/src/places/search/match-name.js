import { CATEGORIES } from '../categories.js';
import { WEIGHTS } from '../text/vocabulary.js';
import { IMPORTANCE_STEPS } from '../word-index/build-word-index.js';
import { ELSEWHERE, NAME, PARTIAL_MATCH_IMPORTANCE } from './costs.js';
import { NO_LOCALITY } from './typed-word.js';

// A word found in the name also accounts for a word of the name, which is worth about this much.
const PREFERENCE_FOR_NAME = 1;

/**
 * `{ cost, house, isLocated }` of reading the typed `words` as the name at `from..to` of the index's
 * `placeWords`. The cost is Infinity when too much is missing for the place to be meant.
 */
export function matchName(index, marks, words, place, from, to) {
  const { placeWords, wordWeights, categories, importances } = index;
  let cost = 0;
  let used = 0;
  let furthest = from;
  let foundWeight = 0;
  let missingWeight = 0;
  let paidLocality = NO_LOCALITY;
  let number = null;

  for (let typed = 0; typed < words.length; typed++) {
    const word = words[typed];
    const at = closestWord(placeWords, marks, typed, from, to, used);
    const reading = at < 0 ? Infinity : marks.costOf(typed, placeWords[at]);
    const isInName = reading <= Math.max(0, word.cost) + PREFERENCE_FOR_NAME;
    if (isInName) {
      cost += reading + (at < furthest ? NAME.outOfOrder * word.weight : 0);
      used |= 1 << (at - from);
      if (word.weight > WEIGHTS.filler) furthest = at;
    } else if (word.houseCode && number) {
      // A second number is a floor or a door.
      cost += ELSEWHERE.unknownHouse;
      continue;
    } else {
      cost += word.cost;
      if (word.houseCode) number = word;
      if (word.locality !== NO_LOCALITY && word.locality === paidLocality)
        cost -= word.localityCost;
      else if (word.locality !== NO_LOCALITY) paidLocality = word.locality;
    }
    if (isInName || word.isFound) foundWeight += word.weight;
    else if (word.isNeeded) missingWeight += word.weight;
  }

  let nameWeight = 0;
  let untypedWeight = 0;
  let isNamed = false;
  let isStartTyped = null;
  for (let at = from; at < to; at++) {
    const weight = wordWeights[placeWords[at]];
    const isTyped = (used & (1 << (at - from))) !== 0;
    nameWeight += weight;
    if (!isTyped) untypedWeight += weight;
    if (weight !== WEIGHTS.distinctive) continue;
    isNamed ||= isTyped;
    isStartTyped ??= isTyped;
  }
  cost += untypedCost(untypedWeight, nameWeight);
  const isSettlement = CATEGORIES[categories[place]].family === 'settlement';
  if (isSettlement && isStartTyped === false) cost += NAME.untypedStartOfSettlement;

  // "Calle Zzz, Málaga" must not bring up every street of Málaga.
  if (missingWeight > (isNamed ? foundWeight : 0) || (isSettlement && !used)) cost = Infinity;
  else if (missingWeight > 0) {
    cost += Math.max(0, importances[place] / IMPORTANCE_STEPS - PARTIAL_MATCH_IMPORTANCE);
  }
  return { cost, house: number?.house ?? null, isLocated: paidLocality !== NO_LOCALITY };
}

/** What it costs to leave some of a name untyped. */
export const untypedCost = (untypedWeight, nameWeight) =>
  (NAME.untypedShare / nameWeight + NAME.untypedWord) * untypedWeight;

/** The position of the name's word, not yet used, that a typed word reads most cheaply as; or -1. */
function closestWord(placeWords, marks, typed, from, to, used) {
  let closest = -1;
  let least = Infinity;
  for (let at = from; at < to; at++) {
    const cost = marks.costOf(typed, placeWords[at]);
    if (cost < least && (!(used & (1 << (at - from))) || marks.isJoined(placeWords[at]))) {
      closest = at;
      least = cost;
    }
  }
  return closest;
}
