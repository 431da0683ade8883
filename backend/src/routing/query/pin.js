import { E5, METRES_PER_LAT_E5, metresPerLngE5 } from '../units.js';

/** Measures from a position to roads nearby, on a flat map around it. Roads are in 1e-5 degrees. */
export class Pin {
  constructor({ lat, lng }) {
    this.lat = lat * E5;
    this.lng = lng * E5;
    this.eastScale = metresPerLngE5(this.lat);
  }

  /** `[west, south, east, north]` of the box that reaches this far each way. */
  boxWithin(metres) {
    const height = metres / METRES_PER_LAT_E5;
    const width = metres / this.eastScale;
    return [this.lng - width, this.lat - height, this.lng + width, this.lat + height];
  }

  metresToBox(west, south, east, north) {
    const northward = Math.max(0, south - this.lat, this.lat - north);
    return this.#metres(northward, Math.max(0, west - this.lng, this.lng - east));
  }

  /** The nearest place on a line of `[lat, lng]` points, at `share` of the line's length. */
  nearestOn(points) {
    const nearest = { metresAway: Infinity, pointsBefore: 0, metresAlong: 0, lat: 0, lng: 0 };
    let length = 0;
    for (let next = 1; next < points.length; next++) {
      const from = points[next - 1];
      const northward = points[next][0] - from[0];
      const eastward = points[next][1] - from[1];
      const step = this.#metres(northward, eastward);
      const projection =
        (this.lat - from[0]) * northward * METRES_PER_LAT_E5 ** 2 +
        (this.lng - from[1]) * eastward * this.eastScale ** 2;
      const along = step === 0 ? 0 : Math.min(1, Math.max(0, projection / step ** 2));
      const lat = from[0] + northward * along;
      const lng = from[1] + eastward * along;
      const metresAway = this.#metres(this.lat - lat, this.lng - lng);
      if (metresAway < nearest.metresAway) {
        nearest.metresAway = metresAway;
        nearest.pointsBefore = next;
        nearest.metresAlong = length + step * along;
        nearest.lat = lat;
        nearest.lng = lng;
      }
      length += step;
    }
    return {
      position: { lat: nearest.lat / E5, lng: nearest.lng / E5 },
      metresAway: nearest.metresAway,
      pointsBefore: nearest.pointsBefore,
      share: length === 0 ? 0 : nearest.metresAlong / length,
    };
  }

  #metres(northward, eastward) {
    return Math.sqrt((northward * METRES_PER_LAT_E5) ** 2 + (eastward * this.eastScale) ** 2);
  }
}
