import { isStreetType, kindOfWord, WEIGHTS } from '../text/vocabulary.js';
import { IMPORTANCE_STEPS } from '../word-index/build-word-index.js';
import { countPostings } from '../word-index/uses.js';
import { sitesOfZones } from './bias.js';
import { createWordReader } from './read-word.js';
import { TextScorer } from './text-scorer.js';

/** What bounds the work for one typed word, in places. */
const LIMITS = {
  /** Scored, most important first: more for the rarest word, where the answer nearly always is. */
  headOfRarest: 2000,
  head: 400,
  /** The least for each further reading, once earlier ones have used up the head. */
  leastHead: 8,
  /** Up to this many, the rest are sifted for those that lie where the query or the passenger is. */
  siftedDistinctive: 30_000,
  siftedGeneric: 8000,
};

/** The bias of a place in a service area, or within about 30 km of the passenger. */
const FAVOURED = 1.2;

/**
 * Gives `find(wording, { bias, hits })`, which offers an index's best matches to `hits`. Every match
 * has some typed word in its name, so the candidates are the places listed under those words. The
 * rarest word goes first: a place not met under it lacks it, and that soon rules most places out.
 */
export function createFinder(index, spellingIndex = index) {
  const { postingStarts, postings, postingZones, importances, wordWeights } = index;
  const readWord = createWordReader(index, spellingIndex);
  const scorer = new TextScorer(index);
  const lastSeenIn = new Uint32Array(importances.length);
  const zoneSites = sitesOfZones(index);
  let query = 0;

  /** Scores the `head` places of a range of words, and of the rest those whose zones pass `sift`, if given. */
  function scan(range, { head, sift, bias, hits, wordingCost }) {
    const { from, to } = range;
    const leastCost = wordingCost + range.cost + scorer.leastCostOfAbsentWords;
    // Places are numbered by importance, so the head of many lists is a share of the numbers.
    const share = head / countPostings(index, range);
    const placeLimit = to - from > 1 ? share * importances.length : Infinity;
    for (let word = from; word < to; word++) {
      const headEnd = postingStarts[word] + head;
      for (let at = postingStarts[word]; at < postingStarts[word + 1]; at++) {
        const place = postings[at];
        const isInHead = at < headEnd && place < placeLimit;
        if (!isInHead && !sift) break;
        if (!isInHead && !sift(postingZones[at])) continue;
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

  /** Looks under each reading of a typed word, the likeliest first. Says whether none was cut short. */
  function scanWord(ranges, { head, sift, ...context }) {
    let isThorough = true;
    for (const range of ranges.toSorted((a, b) => a.cost - b.cost)) {
      const count = countPostings(index, range);
      const isDistinctive = wordWeights[range.from] === WEIGHTS.distinctive;
      const isSifted =
        range.to - range.from === 1 &&
        count <= (isDistinctive ? LIMITS.siftedDistinctive : LIMITS.siftedGeneric);
      // Each reading leaves some of the head for the next.
      const ownHead = Math.min(count, Math.ceil(head / 2) + LIMITS.leastHead);
      head = Math.max(0, head - ownHead);
      scan(range, { ...context, head: ownHead, sift: isSifted ? sift : null });
      isThorough &&= ownHead === count || (isSifted && sift !== null);
    }
    return isThorough;
  }

  return ({ words, cost: wordingCost }, { bias, hits }) => {
    const texts = words.map(({ text }) => text);
    const readings = texts.map((_, at) => readWord(texts, at));
    scorer.startQuery(words, readings);
    query++;

    const counts = readings.map((ranges) =>
      ranges.reduce((sum, range) => sum + countPostings(index, range), 0),
    );
    // A place is not found by its "de", unless that may be the start of "Denia".
    const rarestFirst = [...counts.keys()]
      .filter((typed) => kindOfWord(texts[typed]) !== 'filler' || typed === texts.length - 1)
      .sort((a, b) => counts[a] - counts[b]);

    for (const typed of rarestFirst) {
      const isDistinctive = kindOfWord(texts[typed]) === 'distinctive';
      let head = LIMITS.head;
      let sift = null;
      if (!scorer.hasAbsentWords) {
        if (isDistinctive) head = LIMITS.headOfRarest;
        sift = (zone) =>
          (isDistinctive && bias.of(zoneSites, zone) >= FAVOURED) || scorer.isLocated(zone, typed);
      } else if (scorer.mayAbsentWordsLocate && !isStreetType(texts[typed])) {
        sift = (zone) => scorer.isLocatedByAbsentWords(zone);
      }
      if (scanWord(readings[typed], { head, sift, bias, hits, wordingCost }))
        scorer.markAbsent(typed);
    }
  };
}
