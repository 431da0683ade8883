import { CATEGORIES } from '../categories.js';
import { findHouse } from '../houses.js';
import { houseCodeOf } from '../text/house-number.js';
import { weightOf, WEIGHTS } from '../text/vocabulary.js';
import { END_OF_NAME } from '../word-index/build-word-index.js';
import { findWord } from '../word-index/trie.js';
import { BONUS, ELSEWHERE, NAME } from './costs.js';
import { Surroundings } from './surroundings.js';
import { WordMarks } from './word-marks.js';

const MISSING = new Map([
  [WEIGHTS.filler, ELSEWHERE.missingFiller],
  [WEIGHTS.generic, ELSEWHERE.missingGeneric],
  [WEIGHTS.distinctive, ELSEWHERE.missingDistinctive],
]);

/**
 * Says how far places are from the words of a query. Each typed word must be found in the place's
 * name, in what the place is, or in where it is, or be its house number; else it is missing.
 */
export class TextScorer {
  #index;
  #marks;
  #surroundings;
  #categoryWords;
  #categoryMasks;
  #typed;

  /** The house that the last place scored was matched with, if any. */
  house = null;

  constructor(index) {
    this.#index = index;
    this.#marks = new WordMarks(index.wordWeights.length);
    this.#surroundings = new Surroundings(index, this.#marks);
    this.#categoryWords = CATEGORIES.map(({ words }) =>
      words.split(' ').map((word) => findWord(index, word)),
    );
  }

  startQuery(words, readings) {
    this.#marks.mark(readings);
    this.#surroundings.forget();
    this.#categoryMasks = this.#categoryWords.map((own) =>
      own.reduce((mask, word) => mask | this.#marks.masks[word], 0),
    );
    this.#typed = words.map((text) => {
      const houseCode = houseCodeOf(text);
      const weight = houseCode ? WEIGHTS.generic : weightOf(text);
      const missing = houseCode ? ELSEWHERE.missingNumber : MISSING.get(weight);
      return { houseCode, weight, missing, elsewhere: 0, isFound: false, house: null };
    });
  }

  /** The cost of a place's best name; Infinity when it is no match, or cannot be under `limit`. */
  costOf(place, limit) {
    const { placeStarts, placeWords } = this.#index;
    const { masks } = this.#marks;
    const start = placeStarts[place];
    const end = placeStarts[place + 1];
    let inNames = 0;
    for (let at = start; at < end; at++) inNames |= masks[placeWords[at]];
    if (this.#leastCost(place, inNames) >= limit) return Infinity;

    this.#lookElsewhere(place);
    let least = Infinity;
    let house = null;
    for (let from = start, to = start; to < end; to++) {
      if (placeWords[to] !== END_OF_NAME) continue;
      const cost = this.#nameCost(from, to) + (from === start ? 0 : NAME.otherName);
      if (cost < least) [least, house] = [cost, this.house];
      from = to + 1;
    }
    this.house = house;
    return least;
  }

  /** A quick lower bound, which turns away most candidates. */
  #leastCost(place, inNames) {
    const { categories, zones } = this.#index;
    let found = inNames | this.#categoryMasks[categories[place]];
    if (found !== (1 << this.#typed.length) - 1) found |= this.#surroundings.maskOf(zones[place]);
    let cost = 0;
    for (let typed = 0; typed < this.#typed.length; typed++) {
      const word = this.#typed[typed];
      if (found & (1 << typed)) cost += inNames & (1 << typed) ? 0 : Math.min(word.missing, 0.5);
      else cost += word.houseCode ? -BONUS.houseNumber : word.missing;
    }
    return cost;
  }

  /** Sets what each typed word costs at this place should its name lack it. */
  #lookElsewhere(place) {
    const { categories, zones } = this.#index;
    const category = categories[place];
    const takesNumber = CATEGORIES[category].name === 'street';
    for (let typed = 0; typed < this.#typed.length; typed++) {
      const word = this.#typed[typed];
      let cost = word.missing;
      word.house = null;
      if (word.houseCode && takesNumber) {
        word.house = findHouse(this.#index, place, word.houseCode);
        cost = word.house?.isSameNumber ? -BONUS.houseNumber : ELSEWHERE.unknownHouse;
      }
      if (this.#categoryMasks[category] & (1 << typed)) {
        cost = Math.min(cost, ELSEWHERE.category + this.#categoryCost(category, typed));
      }
      if (this.#surroundings.maskOf(zones[place]) & (1 << typed)) {
        cost = Math.min(cost, this.#surroundings.costOf(zones[place], typed));
      }
      word.elsewhere = cost;
      word.isFound = cost < word.missing;
    }
  }

  #categoryCost(category, typed) {
    let least = Infinity;
    for (const word of this.#categoryWords[category]) {
      if (this.#marks.masks[word] & (1 << typed)) {
        least = Math.min(least, this.#marks.costOf(typed, word));
      }
    }
    return least;
  }

  #nameCost(from, to) {
    const { placeWords, wordWeights } = this.#index;
    let cost = 0;
    let used = 0;
    let previous = from;
    let missingWeight = 0;
    let foundWeight = 0;
    let hasNumber = false;
    this.house = null;
    for (let typed = 0; typed < this.#typed.length; typed++) {
      const word = this.#typed[typed];
      const at = this.#closestWord(typed, from, to, used);
      const reading = at < 0 ? Infinity : this.#marks.costOf(typed, placeWords[at]);
      if (reading <= Math.max(0, word.elsewhere) + 1) {
        cost += reading + (at < previous ? NAME.outOfOrder * word.weight : 0);
        used |= 1 << (at - from);
        if (word.weight > WEIGHTS.filler) previous = at;
        foundWeight += word.weight;
      } else if (word.houseCode && hasNumber) {
        cost += ELSEWHERE.unknownHouse;
      } else {
        cost += word.elsewhere;
        if (word.isFound) foundWeight += word.weight;
        else missingWeight += word.weight;
        if (word.houseCode) [hasNumber, this.house] = [true, word.house];
      }
    }

    let nameWeight = 0;
    let untypedWeight = 0;
    let isNamed = false;
    for (let at = from; at < to; at++) {
      const weight = wordWeights[placeWords[at]];
      nameWeight += weight;
      if (!(used & (1 << (at - from)))) untypedWeight += weight;
      else if (weight === WEIGHTS.distinctive) isNamed = true;
    }
    // "Calle Zzz, Málaga" must not bring up every street of Málaga.
    if (missingWeight > (isNamed ? foundWeight : WEIGHTS.generic)) return Infinity;
    return cost + (NAME.untypedShare / nameWeight + NAME.untypedWord) * untypedWeight;
  }

  /** The position of the name's word, not yet used, that a typed word reads most cheaply as; or -1. */
  #closestWord(typed, from, to, used) {
    const { placeWords } = this.#index;
    let closest = -1;
    let least = Infinity;
    for (let at = from; at < to; at++) {
      const word = placeWords[at];
      if (!(this.#marks.masks[word] & (1 << typed))) continue;
      if (used & (1 << (at - from)) && !this.#marks.isJoined(word)) continue;
      const cost = this.#marks.costOf(typed, word);
      if (cost < least) {
        closest = at;
        least = cost;
      }
    }
    return closest;
  }
}
