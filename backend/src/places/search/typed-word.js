import { houseCodeOf } from '../text/house-number.js';
import { isStreetType, kindOfWord, WEIGHTS } from '../text/vocabulary.js';
import { BONUS, ELSEWHERE, MISSING } from './costs.js';

export const NO_LOCALITY = -1;

/** A word of the query, and its cheapest meaning outside the name of the place being scored. */
export class TypedWord {
  #missing;
  #isStreetType;

  cost = 0;
  isFound = false;
  house = null;
  locality = NO_LOCALITY;
  /** The part of `cost` that is due once for a locality, however many words name it. */
  localityCost = 0;

  constructor({ text, isAside }) {
    this.houseCode = houseCodeOf(text);
    const kind = this.houseCode ? 'number' : kindOfWord(text);
    this.weight = WEIGHTS[kind] ?? WEIGHTS.generic;
    /** Whether a place that lacks the word is, in part, the wrong place. */
    this.isNeeded = kind !== 'filler' && !isAside;
    this.#missing = isAside ? Math.min(MISSING[kind], MISSING.aside) : MISSING[kind];
    this.#isStreetType = isStreetType(text);
  }

  missingCost(isStreet) {
    return isStreet && this.#isStreetType ? ELSEWHERE.otherStreetType : this.#missing;
  }

  startPlace(isStreet) {
    this.cost = this.missingCost(isStreet);
    this.isFound = isStreet && this.#isStreetType;
    this.house = null;
    this.locality = NO_LOCALITY;
  }

  found(reading, locality = NO_LOCALITY, localityCost = 0) {
    if (reading + localityCost >= this.cost) return;
    this.cost = reading + localityCost;
    this.isFound = true;
    this.locality = locality;
    this.localityCost = localityCost;
  }

  /** `house` is from `findHouse`. */
  foundAsHouse(house) {
    this.found(house?.isSameNumber ? -BONUS.houseNumber : ELSEWHERE.unknownHouse);
    this.house = house;
  }
}
