import { IMPORTANCE_STEPS } from '../word-index/build-word-index.js';
import { createWordReader } from './read-word.js';
import { TextScorer } from './text-scorer.js';

/** How many places are looked at for the rarest word of a query, and for each word that is too common. */
const CANDIDATES = { all: 20_000, sample: 2000 };

/**
 * Gives `find(words, { bias, hits })`, which offers an index's best matches to `hits`. Every match
 * has some typed word in its name, so the candidates are the places listed under those words.
 */
export function createFinder(index) {
  const { postingStarts, postings, importances } = index;
  const readWord = createWordReader(index);
  const scorer = new TextScorer(index);
  const lastSeenIn = new Uint32Array(importances.length);
  let query = 0;

  const countOf = ({ from, to }) => postingStarts[to] - postingStarts[from];

  return (words, { bias, hits, cost: readingCost = 0 }) => {
    const readings = words.map((_, at) => readWord(words, at));
    scorer.startQuery(words, readings);
    query++;

    /** Places are numbered by importance, so each word's list can be left as soon as it is hopeless. */
    function scan({ from, to, cost }, placeLimit) {
      for (let word = from; word < to; word++) {
        for (let at = postingStarts[word]; at < postingStarts[word + 1]; at++) {
          const place = postings[at];
          const importance = importances[place] / IMPORTANCE_STEPS - readingCost;
          if (place >= placeLimit || importance + bias.most - cost <= hits.threshold) break;
          if (lastSeenIn[place] === query) continue;
          lastSeenIn[place] = query;
          const standing = importance + bias.of(index, place);
          const score = standing - scorer.costOf(place, standing - hits.threshold);
          if (score > hits.threshold) hits.add({ index, place, house: scorer.house, score });
        }
      }
    }

    const rarestFirst = readings
      .map((ranges) => ({ ranges, count: ranges.reduce((sum, range) => sum + countOf(range), 0) }))
      .sort((a, b) => a.count - b.count);
    let allowance = CANDIDATES.all;
    for (const { ranges, count } of rarestFirst) {
      let left = count <= allowance ? count : CANDIDATES.sample;
      allowance -= left;
      for (const range of ranges.toSorted((a, b) => a.cost - b.cost)) {
        const share = Math.min(1, Math.max(left, CANDIDATES.sample / 10) / countOf(range));
        scan(range, share * importances.length);
        left -= share * countOf(range);
      }
    }
  };
}
