import { numberOfHouse } from './text/house-number.js';

const FIELDS = 3;

// Within this many numbers, a neighbour is a better guess than the middle of the street.
const NEIGHBOURING_NUMBERS = 30;
const ACROSS_THE_STREET = 9;

/** Calls `visit(code, lat, lng)` for each numbered house of a place. */
export function forEachHouse({ geometries, houseStarts, houses }, place, visit) {
  const geometry = geometries[place];
  for (let at = houseStarts[geometry]; at < houseStarts[geometry + 1]; at += FIELDS) {
    visit(houses[at], houses[at + 1] / 1e7, houses[at + 2] / 1e7);
  }
}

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
