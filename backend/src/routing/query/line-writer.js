import { isBackward } from '../arcs.js';
import { encodeSteps, pointsOfArc } from '../polyline-steps.js';
import { E5 } from '../shapes.js';

const ZERO = [0, 0];
const toE5 = ({ lat, lng }) => [Math.round(lat * E5), Math.round(lng * E5)];

/** Writes a path's encoded polyline: its two part-driven arcs afresh, the rest from stored text. */
export class LineWriter {
  #shapes;
  #lines;
  #buffer = Buffer.alloc(4096);

  constructor(shapes, lines) {
    this.#shapes = shapes;
    this.#lines = lines;
  }

  /** `before` and `after` list the `{ lat, lng }` points off the road at either end. */
  write({ arcs, start, end }, before, after) {
    const opening = [...before, start.stop.position].map(toE5);
    const closing = [end.stop.position, ...after].map(toE5);
    if (arcs.length === 1) {
      const points = [...opening, ...this.#pointsBetween(start, end), ...closing];
      return encodeSteps(ZERO, points);
    }
    const [lastJunction, ...approach] = this.#pointsBefore(end);
    return (
      encodeSteps(ZERO, opening.concat(this.#pointsAfter(start))) +
      this.#storedSteps(arcs) +
      encodeSteps(lastJunction, approach.concat(closing))
    );
  }

  #pointsBetween(start, end) {
    const [lower, upper] = isBackward(start.arc) ? [end, start] : [start, end];
    return pointsOfArc(this.#shapes, start.arc, lower.stop.afterPoint + 1, upper.stop.afterPoint);
  }

  #pointsAfter(place) {
    return isBackward(place.arc) ? this.#lowerPoints(place) : this.#upperPoints(place);
  }

  #pointsBefore(place) {
    return isBackward(place.arc) ? this.#upperPoints(place) : this.#lowerPoints(place);
  }

  #lowerPoints({ arc, stop }) {
    return pointsOfArc(this.#shapes, arc, undefined, stop.afterPoint);
  }

  #upperPoints({ arc, stop }) {
    return pointsOfArc(this.#shapes, arc, stop.afterPoint + 1);
  }

  /** The text of all arcs but the first and the last. */
  #storedSteps(arcs) {
    const { text, textStart } = this.#lines;
    let length = 0;
    for (let index = 1; index < arcs.length - 1; index++) {
      const first = textStart[arcs[index]];
      const end = textStart[arcs[index] + 1];
      const buffer = this.#bufferOf(length + end - first);
      for (let at = first; at < end; at++) buffer[length++] = text[at];
    }
    return this.#buffer.toString('latin1', 0, length);
  }

  #bufferOf(size) {
    if (size > this.#buffer.length) this.#buffer = Buffer.concat([this.#buffer], size * 2);
    return this.#buffer;
  }
}
