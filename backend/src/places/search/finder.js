import { isStreetType, kindOfWord, WEIGHTS } from '../text/vocabulary.js';
import { IMPORTANCE_STEPS } from '../word-index/build-word-index.js';
import { countPostings } from '../word-index/uses.js';
import { createWordReader } from './read-word.js';
import { TextScorer } from './text-scorer.js';

/**
 * What bounds the work. All the places of a word are looked at while they are no more than
 * `distinctive`, or `generic` for a word such as "hotel" when the rest may be a town to look in.
 * Otherwise, as for a first letter, only a `sample` of the most important places is.
 */
const CANDIDATES = { distinctive: 25_000, generic: 8000, sample: 1000, least: 8 };
const WORDS_OF_A_TOWN = 2;

/**
 * Gives `find(wording, { bias, hits })`, which offers an index's best matches to `hits`. Every match
 * has some typed word in its name, so the candidates are the places listed under those words. The
 * rarest word goes first: a place not met under it lacks it, and that soon rules most places out.
 */
export function createFinder(index, spellingIndex = index) {
  const { postingStarts, postings, importances, wordWeights } = index;
  const readWord = createWordReader(index, spellingIndex);
  const scorer = new TextScorer(index);
  const lastSeenIn = new Uint32Array(importances.length);
  let query = 0;

  /** Places are numbered by importance, so a word's list can be left as soon as it is hopeless. */
  function scan(range, allowance, { bias, hits, wordingCost }) {
    const { from, to } = range;
    const leastCost = wordingCost + range.cost + scorer.leastCostOfAbsentWords;
    const share = allowance / countPostings(index, range);
    const placeLimit = to - from > 1 ? share * importances.length : Infinity;
    for (let word = from; word < to; word++) {
      const end = Math.min(postingStarts[word + 1], postingStarts[word] + allowance);
      for (let at = postingStarts[word]; at < end && postings[at] < placeLimit; at++) {
        const place = postings[at];
        const importance = importances[place] / IMPORTANCE_STEPS;
        if (importance + bias.most - leastCost <= hits.threshold) break;
        if (lastSeenIn[place] === query) continue;
        lastSeenIn[place] = query;
        const standing = importance + bias.of(index, place) - wordingCost;
        const match = scorer.match(place, standing - hits.threshold);
        if (match) hits.add({ index, place, house: match.house, score: standing - match.cost });
      }
    }
  }

  /** Looks under each reading of a typed word, the likeliest first. Says whether it saw every place. */
  function scanWord(ranges, budgets, context) {
    let { sample } = CANDIDATES;
    let isExhausted = true;
    for (const range of ranges.toSorted((a, b) => a.cost - b.cost)) {
      const count = countPostings(index, range);
      const kind = wordWeights[range.from] === WEIGHTS.distinctive ? 'distinctive' : 'generic';
      if (range.to - range.from === 1 && count <= budgets[kind]) {
        budgets[kind] -= count;
        scan(range, count, context);
        continue;
      }
      // Each reading leaves some of the sample for the next.
      const allowance = Math.min(count, Math.ceil(sample / 2) + CANDIDATES.least);
      sample = Math.max(0, sample - allowance);
      scan(range, allowance, context);
      isExhausted &&= allowance === count;
    }
    return isExhausted;
  }

  return ({ words, cost: wordingCost }, { bias, hits }) => {
    const texts = words.map(({ text }) => text);
    const readings = texts.map((_, at) => readWord(texts, at));
    scorer.startQuery(words, readings);
    query++;

    const counts = readings.map((ranges) =>
      ranges.reduce((sum, range) => sum + countPostings(index, range), 0),
    );
    const rarestFirst = [...counts.keys()].sort((a, b) => counts[a] - counts[b]);
    const kinds = texts.map(kindOfWord);
    const isShort = kinds.filter((kind) => kind === 'distinctive').length <= WORDS_OF_A_TOWN;
    let isNarrowed = false;
    for (const typed of rarestFirst) {
      const kind = kinds[typed];
      const isLast = typed === texts.length - 1;
      // A place is not found by its "de", unless that may be the start of "Denia".
      if (kind === 'filler' && !isLast) continue;
      const isNarrowing = isNarrowed && kind === 'generic' && !isStreetType(texts[typed]);
      const budgets = {
        distinctive: CANDIDATES.distinctive,
        generic: isNarrowing ? CANDIDATES.generic : 0,
      };
      if (scanWord(readings[typed], budgets, { bias, hits, wordingCost })) {
        scorer.markAbsent(typed);
        isNarrowed ||= isShort && kind === 'distinctive';
      }
    }
  };
}
