import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';
import { GrowableArray } from '../growable-array.js';
import { E7 } from '../osm/pbf-format.js';

// An outline is a list of closed rings; a point is inside when a ray from it crosses an odd number
// of edges. Each outline is cut into bands of latitude that list the edges reaching into them, so a
// look-up tests a few dozen edges however long the coast. Edge `i` joins points `i` and `i + 1`.

const EDGES_PER_BAND = 16;
const BOX = { west: 0, south: 1, east: 2, north: 3, size: 4 };

/** Adds the boxes and bands to `{ firstRing, firstPoint, latE7, lngE7 }`. */
export function indexOutlines(rings) {
  const { firstRing, firstPoint, latE7, lngE7 } = rings;
  const count = firstRing.length - 1;
  const boxes = new Int32Array(count * BOX.size);
  const firstBand = new Uint32Array(count + 1);
  const [firstEdge, edges] = [new GrowableArray(Uint32Array), new GrowableArray(Uint32Array)];
  firstEdge.push(0);

  for (let outline = 0; outline < count; outline++) {
    const ownEdges = [];
    for (let ring = firstRing[outline]; ring < firstRing[outline + 1]; ring++) {
      for (let i = firstPoint[ring]; i < firstPoint[ring + 1] - 1; i++) ownEdges.push(i);
    }
    const [west, east] = rangeOf(ownEdges, lngE7);
    const [south, north] = rangeOf(ownEdges, latE7);
    boxes.set([west, south, east, north], outline * BOX.size);

    // Tall edges are listed in many bands: an outline full of them gets fewer, to stay linear in size.
    const climb = ownEdges.reduce((sum, i) => sum + Math.abs(latE7[i + 1] - latE7[i]), 0);
    const edgesPerBand = Math.max(EDGES_PER_BAND, climb / (north - south + 1));
    const bands = Array.from({ length: Math.ceil(ownEdges.length / edgesPerBand) }, () => []);
    for (const i of ownEdges) {
      const from = bandOf(Math.min(latE7[i], latE7[i + 1]), south, north, bands.length);
      const to = bandOf(Math.max(latE7[i], latE7[i + 1]), south, north, bands.length);
      for (let band = from; band <= to; band++) bands[band].push(i);
    }
    for (const band of bands) {
      edges.pushAll(band);
      firstEdge.push(edges.length);
    }
    firstBand[outline + 1] = firstBand[outline] + bands.length;
  }
  return { ...rings, boxes, firstBand, firstEdge: firstEdge.toArray(), edges: edges.toArray() };
}

/** Geometry over the arrays that `indexOutlines` made. Positions are in E7 units. */
export class Outlines {
  constructor(arrays) {
    Object.assign(this, arrays);
  }

  /** `[west, south, east, north]`. */
  boxOf(outline) {
    return this.boxes.subarray(outline * BOX.size, (outline + 1) * BOX.size);
  }

  /** `{ latE7, lngE7 }` of each ring, as views. */
  ringsOf(outline) {
    const rings = [];
    for (let ring = this.firstRing[outline]; ring < this.firstRing[outline + 1]; ring++) {
      const span = [this.firstPoint[ring], this.firstPoint[ring + 1]];
      rings.push({ latE7: this.latE7.subarray(...span), lngE7: this.lngE7.subarray(...span) });
    }
    return rings;
  }

  contains(outline, lat, lng) {
    const band = this.#bandAt(outline, lat);
    let isInside = false;
    for (let i = this.firstEdge[band]; i < this.firstEdge[band + 1]; i++) {
      if (passesEastOf(this, this.edges[i], lat, lng)) isInside = !isInside;
    }
    return isInside;
  }

  /** Metres to the outline's edge: exact up to `reachMetres`, and beyond it only known to be more. */
  metresToEdge(outline, lat, lng, reachMetres) {
    const { latE7, lngE7, firstEdge } = this;
    const northScale = METRES_PER_DEGREE / E7;
    const eastScale = metresPerDegreeLng(lat / E7) / E7;
    const from = firstEdge[this.#bandAt(outline, lat - reachMetres / northScale)];
    const to = firstEdge[this.#bandAt(outline, lat + reachMetres / northScale) + 1];
    let nearestSquared = Infinity;
    for (let i = from; i < to; i++) {
      const edge = this.edges[i];
      const x = (lngE7[edge] - lng) * eastScale;
      const y = (latE7[edge] - lat) * northScale;
      const dx = (lngE7[edge + 1] - lngE7[edge]) * eastScale;
      const dy = (latE7[edge + 1] - latE7[edge]) * northScale;
      const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      nearestSquared = Math.min(nearestSquared, (x + along * dx) ** 2 + (y + along * dy) ** 2);
    }
    return Math.sqrt(nearestSquared);
  }

  #bandAt(outline, lat) {
    const first = this.firstBand[outline];
    const south = this.boxes[outline * BOX.size + BOX.south];
    const north = this.boxes[outline * BOX.size + BOX.north];
    return first + bandOf(lat, south, north, this.firstBand[outline + 1] - first);
  }
}

/** Whether a ray running east from the point crosses the edge. */
export function passesEastOf({ latE7, lngE7 }, edge, lat, lng) {
  const startLat = latE7[edge];
  const endLat = latE7[edge + 1];
  if (startLat > lat === endLat > lat) return false;
  return (
    lng < lngE7[edge] + ((lat - startLat) / (endLat - startLat)) * (lngE7[edge + 1] - lngE7[edge])
  );
}

function bandOf(lat, south, north, bandCount) {
  const band = Math.floor(((lat - south) / (north - south + 1)) * bandCount);
  return Math.min(bandCount - 1, Math.max(0, band));
}

function rangeOf(indexes, values) {
  let [least, most] = [Infinity, -Infinity];
  for (const i of indexes) {
    least = Math.min(least, values[i]);
    most = Math.max(most, values[i]);
  }
  return [least, most];
}
