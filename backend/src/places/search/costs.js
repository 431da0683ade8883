// The whole ranking is in points. A place starts with its importance (0–10) and its bonuses, and
// pays for each way in which it differs from the query.

export const BONUS = {
  serviceArea: 2.5,
  /** At the passenger's feet; half of it at `NEAR_HALF_METRES`. */
  near: 3,
  postcodeProvince: 3,
  houseNumber: 0.8,
};
export const NEAR_HALF_METRES = 20_000;

/** What it costs to read a typed word as a word of the map. */
export const READING = {
  exact: 0,
  synonym: 0.3,
  /** Two typed words that the map writes as one. */
  joined: 0.5,
  /** By the letters typed: the longer a word, the likelier that it is finished. */
  prefix: [0, 0.2, 0.4, 0.8, 1.2, 1.6],
  abbreviation: 2,
  /** By the number of edits. */
  typo: [0, 2.2, 3.6],
  /** Added when the word is spelt as some other word of the map is. */
  typoOfKnownWord: 1.2,
  typoInPrefix: 1,
};

/** What a typed word costs when it is not in the name. */
export const ELSEWHERE = {
  category: 0.5,
  locality: 0.7,
  region: 1.4,
  /** A number that the street is not known to have. */
  unknownHouse: 0.5,
  missingNumber: 3,
  missingFiller: 0.2,
  missingGeneric: 3,
  missingDistinctive: 8,
};

export const NAME = {
  /** For leaving out all of a name, and for each distinctive word left out. */
  untypedShare: 3,
  untypedWord: 0.3,
  outOfOrder: 0.4,
  otherName: 0.2,
};

/** Results this far below the best are noise. */
export const SCORE_SPREAD = 6.5;
