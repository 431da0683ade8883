import { fold } from './words.js';

// A house number is kept as one integer: the number, then five bits for a letter (1–26) or "bis".

const SUFFIXES = ['', ...'abcdefghijklmnopqrstuvwxyz', 'bis'];
const SUFFIX_BITS = 5;

/** The code of a word such as "12", "12b" or "12bis"; 0 when it is no house number. */
export function houseCodeOf(word) {
  const [, digits, suffix = ''] = word.match(/^(\d{1,4})([a-z]|bis)?$/) ?? [];
  return Number(digits) ? (Number(digits) << SUFFIX_BITS) | SUFFIXES.indexOf(suffix) : 0;
}

/** The codes in an `addr:housenumber` value: two for "64-66", none for "s/n". */
export function houseCodesIn(value) {
  return fold(value)
    .split(/[-;,/]/)
    .map((part) => houseCodeOf(part.replaceAll(' ', '')))
    .filter(Boolean);
}

export const numberOfHouse = (code) => code >> SUFFIX_BITS;

export function formatHouse(code) {
  const suffix = SUFFIXES[code % 2 ** SUFFIX_BITS];
  return numberOfHouse(code) + (suffix === 'bis' ? ' bis' : suffix.toUpperCase());
}
