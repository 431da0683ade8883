import { METRES_PER_DEGREE } from '@taxi-request/common';
import simplify from 'simplify-js';
import { ListPacker } from './lists.js';

const TOLERANCE_DEGREES = 4 / METRES_PER_DEGREE;

/** Parts the ways of a street in its list of line points: no place in Spain lies at 0°, 0°. */
const LINE_BREAK = 0;
const HOUSE_FIELDS = 3;

const toE7 = (degrees) => Math.round(degrees * 1e7);

/** Packs each street's houses (code, lat, lng; in order of number) and lines (lat, lng). */
export class StreetGeometry {
  #houses = new ListPacker(Int32Array);
  #lines = new ListPacker(Int32Array);

  /** Geometry 0 is the empty one, of every place that is not a street. */
  constructor() {
    this.add([]);
  }

  /** Returns the number under which the geometry is kept. */
  add(pieces) {
    const houses = pieces
      .filter(({ houseCode }) => houseCode > 0)
      .sort((a, b) => a.houseCode - b.houseCode)
      .flatMap(({ houseCode, points: [{ lat, lng }] }) => [houseCode, toE7(lat), toE7(lng)]);
    this.#houses.add(houses);
    return this.#lines.add(pieces.filter(({ isWay }) => isWay).flatMap(lineOf));
  }

  get houseCount() {
    return this.#houses.values.length / HOUSE_FIELDS;
  }

  toArrays() {
    const [houseStarts, houses] = this.#houses.toArrays();
    const [lineStarts, lines] = this.#lines.toArrays();
    return { houseStarts, houses, lineStarts, lines };
  }
}

function lineOf({ points }) {
  const line = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(line, TOLERANCE_DEGREES)
    .flatMap(({ x, y }) => [toE7(y), toE7(x)])
    .concat(LINE_BREAK, LINE_BREAK);
}

/** Calls `visit(code, lat, lng)` for each numbered house of a place. */
export function forEachHouse({ geometries, houseStarts, houses }, place, visit) {
  const geometry = geometries[place];
  for (let at = houseStarts[geometry]; at < houseStarts[geometry + 1]; at += HOUSE_FIELDS) {
    visit(houses[at], houses[at + 1] / 1e7, houses[at + 2] / 1e7);
  }
}

/** Calls `visit(fromLat, fromLng, toLat, toLng)` for each straight stretch of a street. */
export function forEachSegment({ geometries, lineStarts, lines }, place, visit) {
  const geometry = geometries[place];
  for (let at = lineStarts[geometry]; at + 2 < lineStarts[geometry + 1]; at += 2) {
    if (lines[at] === LINE_BREAK || lines[at + 2] === LINE_BREAK) continue;
    visit(lines[at] / 1e7, lines[at + 1] / 1e7, lines[at + 2] / 1e7, lines[at + 3] / 1e7);
  }
}
