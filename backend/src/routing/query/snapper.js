import Flatbush from 'flatbush';
import { MAX_SNAP_METRES, stoppingHandicapMetres } from '../rules/kerbside.js';
import {
  E5,
  METRES_PER_LAT_E5,
  firstPointOf,
  lastPointOf,
  metresAlong,
  metresPerLngE5,
} from '../shapes.js';

const FIRST_RADIUS_METRES = 40;
// Roads about as near as the nearest all count, so that a pin on a corner may use either street.
const TIE_METRES = 2;

/** Finds where on the roads a taxi would stop for a pin. */
export class Snapper {
  #roads;
  #index;
  #handicaps;

  constructor(roads) {
    this.#roads = roads;
    this.#index = roads.index.length > 0 ? Flatbush.from(roads.index.buffer) : null;
    this.#handicaps = roads.profiles.map(stoppingHandicapMetres);
  }

  /**
   * The best stops, best first, or none. A stop lies at `position`, `metresAway` from the pin, on
   * `segment` just after its point `afterPoint`, at `share` of its length.
   */
  snap({ lat, lng }) {
    if (!this.#index) return [];
    const pin = { latE5: lat * E5, lngE5: lng * E5, eastScale: metresPerLngE5(lat * E5) };
    for (let radius = FIRST_RADIUS_METRES; ;) {
      const candidates = this.#candidatesWithin(pin, radius);
      const cutOff =
        candidates.reduce((best, { score }) => Math.min(best, score), Infinity) + TIE_METRES;
      if (cutOff <= radius || radius === MAX_SNAP_METRES) {
        return candidates
          .filter(({ score }) => score <= cutOff)
          .sort((a, b) => a.score - b.score)
          .map((candidate) => this.#toStop(candidate));
      }
      radius = Math.min(cutOff, radius * 3, MAX_SNAP_METRES);
    }
  }

  #candidatesWithin(pin, radius) {
    const { latE5, lngE5 } = pin;
    const height = radius / METRES_PER_LAT_E5;
    const width = radius / pin.eastScale;
    const candidates = [];
    for (const segment of this.#index.search(
      lngE5 - width,
      latE5 - height,
      lngE5 + width,
      latE5 + height,
    )) {
      if (!this.#roads.isStoppable[segment]) continue;
      const candidate = this.#nearestOn(segment, pin);
      if (candidate.metresAway <= MAX_SNAP_METRES) candidates.push(candidate);
    }
    return candidates;
  }

  #nearestOn(segment, pin) {
    const roads = this.#roads;
    const { latE5, lngE5 } = roads;
    let nearestSquared = Infinity;
    let afterPoint = 0;
    let along = 0;
    for (let point = firstPointOf(roads, segment); point < lastPointOf(roads, segment); point++) {
      const pinEast = (pin.lngE5 - lngE5[point]) * pin.eastScale;
      const pinNorth = (pin.latE5 - latE5[point]) * METRES_PER_LAT_E5;
      const east = (lngE5[point + 1] - lngE5[point]) * pin.eastScale;
      const north = (latE5[point + 1] - latE5[point]) * METRES_PER_LAT_E5;
      const projected = (pinEast * east + pinNorth * north) / (east * east + north * north || 1);
      const share = Math.min(1, Math.max(0, projected));
      const squared = (pinEast - share * east) ** 2 + (pinNorth - share * north) ** 2;
      if (squared < nearestSquared) {
        nearestSquared = squared;
        afterPoint = point;
        along = share;
      }
    }
    const metresAway = Math.sqrt(nearestSquared);
    const score = metresAway + this.#handicaps[roads.profile[segment]];
    return { segment, afterPoint, along, metresAway, score };
  }

  #toStop({ segment, afterPoint, along, metresAway }) {
    const roads = this.#roads;
    const between = (values) =>
      (values[afterPoint] + (values[afterPoint + 1] - values[afterPoint]) * along) / E5;
    const before = metresAlong(roads, firstPointOf(roads, segment), afterPoint);
    const step = metresAlong(roads, afterPoint, afterPoint + 1);
    const after = metresAlong(roads, afterPoint + 1, lastPointOf(roads, segment));
    return {
      segment,
      afterPoint,
      share: (before + step * along) / (before + step + after || 1),
      position: { lat: between(roads.latE5), lng: between(roads.lngE5) },
      metresAway,
    };
  }
}
