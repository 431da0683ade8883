import { CATEGORIES, CATEGORY } from '../categories.js';
import { findWord } from '../word-index/trie.js';
import { ELSEWHERE, NAME, READING } from './costs.js';
import { maskWhere } from './word-marks.js';

const isSettlement = (category) => CATEGORIES[category].family === 'settlement';

/** Tells which typed words say what a place is: "hotel", "beach", "train station". */
export class Kinds {
  #marks;
  #wordsOf;
  #kindWords;
  #masks;
  #askedFor;

  constructor(index, marks) {
    this.#marks = marks;
    this.#kindWords = CATEGORIES.map(({ kindWord }) => findWord(index, kindWord));
    this.#wordsOf = CATEGORIES.map(({ words }) =>
      words.split(' ').map((word) => findWord(index, word)),
    );
  }

  startQuery(words) {
    const marks = this.#marks;
    this.#masks = this.#wordsOf.map((own) =>
      own.reduce((mask, word) => mask | marks.masks[word], 0),
    );
    this.#askedFor = maskWhere(words, (_, typed) =>
      this.#kindWords.some((word) => marks.costOf(typed, word) <= READING.synonym),
    );
  }

  /** One bit for each typed word that describes a category. */
  maskOf(category) {
    return this.#masks[category];
  }

  describesAny(typed) {
    return this.#masks.some((mask) => mask & (1 << typed));
  }

  costOf(category, typed) {
    let least = Infinity;
    for (const word of this.#wordsOf[category])
      least = Math.min(least, this.#marks.costOf(typed, word));
    return least + (isSettlement(category) ? ELSEWHERE.settlementCategory : ELSEWHERE.category);
  }

  /** What it costs that the query asks for another kind of place. A town may have any name. */
  mismatchCost(category) {
    if (!this.#askedFor || this.#askedFor & this.#masks[category]) return 0;
    const airportWords = this.#marks.masks[this.#kindWords[CATEGORY.airport.id]];
    if (this.#askedFor & airportWords) return NAME.noAirport;
    return isSettlement(category) ? 0 : NAME.otherKind;
  }
}
