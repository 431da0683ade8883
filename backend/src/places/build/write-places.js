import { join } from 'node:path';
import { writeArrayFile } from '../../map/array-file.js';
import { groupBy } from '../lists.js';
import { packPlaceTexts, PLACES_FILE } from '../place-table.js';
import { provinceOf } from '../regions.js';
import { buildExtents } from '../reverse.js';
import { buildWordIndex } from '../word-index/build-word-index.js';
import { mergeDuplicates } from './merge-duplicates.js';
import { favourResorts } from './resorts.js';
import { indexSettlements } from './settlements.js';
import { centreOf } from './shapes.js';
import { StreetGeometry } from './street-geometry.js';
import { assembleStreets } from './streets.js';
import { attachTerminals } from './terminals.js';
import { assignZones } from './zones.js';

/** Turns what the scan collected into the place index. Whatever lies in no municipality is left out. */
export function writePlaces({ places: named, pieces, pointsOf, municipalities, dir }) {
  const municipalityAt = (point) => Number(municipalities.at(point)?.code ?? 0);
  const found = named.splice(0).filter((place) => locate(place, pointsOf, municipalityAt));
  attachTerminals(found);

  const geometry = new StreetGeometry();
  for (const [municipality, own] of pieces.byMunicipality(pointsOf, municipalityAt)) {
    for (const { pieces: parts, ...street } of assembleStreets(own)) {
      found.push({ ...street, municipality, geometry: geometry.add(parts) });
    }
  }

  const places = [
    ...groupBy(found, ({ municipality }) => provinceOf(municipality)).values(),
  ].flatMap(mergeDuplicates);
  const settlementsAround = indexSettlements(places);
  favourResorts(places, settlementsAround);
  places.sort((a, b) => b.importance - a.importance || a.ref - b.ref);

  const arrays = {
    ...buildWordIndex({ places, ...assignZones(places, { municipalities, settlementsAround }) }),
    ...packPlaceTexts(places),
    ...geometry.toArrays(),
    refs: Float64Array.from(places, ({ ref }) => ref),
    geometries: Uint32Array.from(places, (place) => place.geometry ?? 0),
  };
  writeArrayFile(join(dir, PLACES_FILE), { ...arrays, extents: buildExtents(arrays) });
  return { places: places.length, addresses: arrays.houses.length / 3 };
}

/** Sets a place's position and municipality, and says whether it has both. */
function locate(place, pointsOf, municipalityAt) {
  const points = pointsOf(place.shape);
  if (points.length === 0) return false;
  // The middle of a harbour or of a curved beach is in the sea; some of its outline is not.
  for (const point of [centreOf(points), ...points]) {
    const municipality = municipalityAt(point);
    if (municipality) return Object.assign(place, point, { municipality });
  }
  return false;
}
