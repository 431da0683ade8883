import { CATEGORIES } from '../categories.js';
import { findHouse } from '../houses.js';
import { END_OF_NAME } from '../word-index/build-word-index.js';
import { findWord } from '../word-index/trie.js';
import { BONUS, ELSEWHERE, NAME } from './costs.js';
import { matchName } from './match-name.js';
import { Surroundings } from './surroundings.js';
import { TypedWord } from './typed-word.js';
import { WordMarks } from './word-marks.js';

const IS_STREET = CATEGORIES.map(({ kind }) => kind === 'street');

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
  #words;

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
    this.#words = words.map((word) => new TypedWord(word));
  }

  /** `{ cost, house }` for the best of a place's names; null when none costs less than `limit`. */
  match(place, limit) {
    if (this.#leastCost(place) >= limit) return null;
    this.#lookElsewhere(place);

    const { placeStarts, placeWords } = this.#index;
    const start = placeStarts[place];
    let best = null;
    for (let from = start, to = start; to < placeStarts[place + 1]; to++) {
      if (placeWords[to] !== END_OF_NAME) continue;
      const match = matchName(this.#index, this.#marks, this.#words, place, from, to);
      if (from > start) match.cost += NAME.otherName;
      if (match.cost < (best?.cost ?? limit)) best = match;
      from = to + 1;
    }
    return best;
  }

  /** A quick lower bound, which turns away most candidates. */
  #leastCost(place) {
    const { placeStarts, placeWords, categories, zones } = this.#index;
    const { masks } = this.#marks;
    const category = categories[place];
    let found = this.#categoryMasks[category];
    for (let at = placeStarts[place]; at < placeStarts[place + 1]; at++) {
      found |= masks[placeWords[at]];
    }
    if (found !== (1 << this.#words.length) - 1) found |= this.#surroundings.maskOf(zones[place]);

    let cost = 0;
    for (let typed = 0; typed < this.#words.length; typed++) {
      const word = this.#words[typed];
      if (IS_STREET[category] && word.houseCode) cost -= BONUS.houseNumber;
      else if (!(found & (1 << typed))) cost += word.missingCost(IS_STREET[category]);
    }
    return cost;
  }

  /** Tells each typed word what it is at this place, should the name lack it. */
  #lookElsewhere(place) {
    const { categories, zones } = this.#index;
    const category = categories[place];
    const zone = zones[place];
    for (let typed = 0; typed < this.#words.length; typed++) {
      const word = this.#words[typed];
      word.startPlace(IS_STREET[category]);
      if (IS_STREET[category] && word.houseCode) {
        word.foundAsHouse(findHouse(this.#index, place, word.houseCode));
      }
      if (this.#categoryMasks[category] & (1 << typed)) {
        word.found(ELSEWHERE.category + this.#categoryReading(category, typed));
      }
      if (this.#surroundings.maskOf(zone) & (1 << typed)) {
        this.#surroundings.locate(zone, typed, word);
      }
    }
  }

  #categoryReading(category, typed) {
    let least = Infinity;
    for (const word of this.#categoryWords[category]) {
      least = Math.min(least, this.#marks.costOf(typed, word));
    }
    return least;
  }
}
