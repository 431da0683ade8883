import { forEachHouse } from './street-geometry.js';
import { numberOfHouse } from './text/house-number.js';

// Within this many numbers, a neighbour is a better guess than the middle of the street.
const NEIGHBOURING_NUMBERS = 30;
const ACROSS_THE_STREET = 9;

/**
 * The house of a street nearest in number to the one wanted, as `{ code, lat, lng, isSameNumber }`;
 * null when none is near. "12" will do for "12B", and the reverse.
 */
export function findHouse(index, street, wantedCode) {
  let best = null;
  let leastGap = NEIGHBOURING_NUMBERS;
  forEachHouse(index, street, (code, lat, lng) => {
    const numbers = Math.abs(numberOfHouse(code) - numberOfHouse(wantedCode));
    const gap = code === wantedCode ? -1 : numbers + (numbers % 2) * ACROSS_THE_STREET;
    if (gap >= leastGap) return;
    leastGap = gap;
    best = { code, lat, lng, isSameNumber: numbers === 0 };
  });
  return best;
}
