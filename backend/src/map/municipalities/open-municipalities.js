import path from 'node:path';
import { boxAround } from '@taxi-request/common';
import Flatbush from 'flatbush';
import { readArrayFile } from '../array-file.js';
import { E7 } from '../osm/pbf-format.js';
import { MUNICIPALITIES_FILE } from './municipality-collector.js';
import { Outlines } from './outlines.js';
import { toPolygons } from './to-geojson.js';

/** Piers, marinas and GPS error put people this far outside a boundary that follows the shore. */
const SEAWARD_ALLOWANCE_METRES = 150;
const INDEX_NODE_SIZE = 8;

/** The municipalities of a built map. Each is `{ code, name, names }`. */
export function openMunicipalities(dir) {
  const { arrays, meta } = readArrayFile(path.join(dir, MUNICIPALITIES_FILE));
  const { records } = meta;
  const outlines = new Outlines(arrays);
  const byCode = new Map(records.map((record) => [record.code, record]));
  const index = new Flatbush(records.length, INDEX_NODE_SIZE, Int32Array);
  records.forEach((_, outline) => index.add(...outlines.boxOf(outline)));
  index.finish();

  function containing(point) {
    const lat = point.lat * E7;
    const lng = point.lng * E7;
    for (const outline of index.search(lng, lat, lng, lat)) {
      if (outlines.contains(outline, lat, lng)) return records[outline];
    }
    return null;
  }

  function nearestShore(point) {
    const { west, south, east, north } = boxAround(point, SEAWARD_ALLOWANCE_METRES);
    let nearest = null;
    let nearestMetres = SEAWARD_ALLOWANCE_METRES;
    for (const outline of index.search(west * E7, south * E7, east * E7, north * E7)) {
      const metres = outlines.metresToEdge(outline, point.lat * E7, point.lng * E7, nearestMetres);
      if (metres <= nearestMetres) [nearest, nearestMetres] = [records[outline], metres];
    }
    return nearest;
  }

  return {
    containing,
    /** Like `containing`, but a point just off the land belongs to the nearest shore. */
    at: (point) => containing(point) ?? nearestShore(point),
    get: (code) => byCode.get(code),
    all: () => [...byCode.values()],
    /** Every municipality's rings, which together are the land. */
    land: () => records.map((_, outline) => outlines.ringsOf(outline)),
    /** A GeoJSON MultiPolygon of those among `codes` that the map holds. */
    polygonOf: (codes) => ({
      type: 'MultiPolygon',
      coordinates: records.flatMap(({ code }, outline) =>
        codes.includes(code) ? toPolygons(outlines.ringsOf(outline)) : [],
      ),
    }),
  };
}
