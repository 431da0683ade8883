import { IMPORTANCE_STEPS } from '../word-index/build-word-index.js';
import { countPostings } from '../word-index/uses.js';
import { createWordReader } from './read-word.js';
import { TextScorer } from './text-scorer.js';

/** How many places are looked at for the rarest word of a query, and for each word that is too common. */
const CANDIDATES = { all: 20_000, sample: 2000 };

/**
 * Gives `find(wording, { bias, hits })`, which offers an index's best matches to `hits`. Every match
 * has some typed word in its name, so the candidates are the places listed under those words.
 */
export function createFinder(index, spellingIndex = index) {
  const { postingStarts, postings, importances } = index;
  const readWord = createWordReader(index, spellingIndex);
  const scorer = new TextScorer(index);
  const lastSeenIn = new Uint32Array(importances.length);
  let query = 0;

  const countOf = (range) => countPostings(index, range);

  return ({ words, cost: wordingCost }, { bias, hits }) => {
    const texts = words.map(({ text }) => text);
    const readings = texts.map((_, at) => readWord(texts, at));
    scorer.startQuery(words, readings);
    query++;

    /** Places are numbered by importance, so each word's list can be left as soon as it is hopeless. */
    function scan({ from, to, cost }, placeLimit) {
      for (let word = from; word < to; word++) {
        for (let at = postingStarts[word]; at < postingStarts[word + 1]; at++) {
          const place = postings[at];
          const importance = importances[place] / IMPORTANCE_STEPS - wordingCost;
          if (place >= placeLimit || importance + bias.most - cost <= hits.threshold) break;
          if (lastSeenIn[place] === query) continue;
          lastSeenIn[place] = query;
          const standing = importance + bias.of(index, place);
          const match = scorer.match(place, standing - hits.threshold);
          if (match) hits.add({ index, place, house: match.house, score: standing - match.cost });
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
