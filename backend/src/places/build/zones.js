import { boxAround, metresBetween } from '@taxi-request/common';
import Flatbush from 'flatbush';
import { Numbering } from '../lists.js';
import { formatMunicipalityCode } from '../municipality-code.js';
import { regionNames } from '../regions.js';
import { withHalves } from './names.js';

const CELLS_PER_DEGREE = 250;
const MAX_SETTLEMENTS = 8;

/**
 * Works out what people may add to a place's name to say where it is: its municipality, its island
 * or province, and the settlements around it, whichever municipality those are in. Places with the
 * same such localities share a zone. Sets each place's `zone`, and its `settlement` to show.
 */
export function assignZones(places, municipalities) {
  const settlementsAround = indexSettlements(places.filter(({ category }) => category.reachMetres));
  const localities = new Numbering();
  const zones = new Numbering();

  function surroundingsOf(place) {
    const { name, names } = municipalities.get(formatMunicipalityCode(place.municipality));
    const regions = regionNames(place, place.municipality);
    const around = settlementsAround(place);
    const own = around.find(
      ({ municipality, category }) => municipality === place.municipality && isShown(category),
    );
    const members = [
      localities.numberOf(place.municipality, {
        names: [...withHalves(name), ...Object.values(names ?? {})],
      }),
      localities.numberOf(regions.join(), { names: regions, isRegion: true }),
      ...around.map((settlement) => localities.numberOf(settlement)).sort((a, b) => a - b),
    ];
    return { zone: zones.numberOf(members.join(), members), settlement: own?.names[0] };
  }

  const cells = new Map();
  for (const place of places) {
    const row = Math.round(place.lat * CELLS_PER_DEGREE);
    const column = Math.round(place.lng * CELLS_PER_DEGREE);
    const cell = (place.municipality * 2 ** 17 + row) * 2 ** 17 + column;
    if (!cells.has(cell)) cells.set(cell, surroundingsOf(place));
    Object.assign(place, cells.get(cell));
  }
  return { localities: localities.values, zones: zones.values };
}

const isShown = ({ name }) => name !== 'neighbourhood';

/** Gives the settlements that reach a point, first the one that it lies most clearly in. */
function indexSettlements(settlements) {
  if (settlements.length === 0) return () => [];
  const reaches = new Flatbush(settlements.length);
  for (const settlement of settlements) {
    const { south, west, north, east } = boxAround(settlement, settlement.category.reachMetres);
    reaches.add(west, south, east, north);
  }
  reaches.finish();
  return (point) =>
    reaches
      .search(point.lng, point.lat, point.lng, point.lat)
      .map((id) => settlements[id])
      .map((settlement) => ({
        settlement,
        remoteness: metresBetween(point, settlement) / settlement.category.reachMetres,
      }))
      .filter(({ remoteness }) => remoteness <= 1)
      .sort((a, b) => a.remoteness - b.remoteness)
      .slice(0, MAX_SETTLEMENTS)
      .map(({ settlement }) => settlement);
}
