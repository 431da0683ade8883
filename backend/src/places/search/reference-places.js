import { metresBetween } from '@taxi-request/common';
import { MUNICIPALITY_CODES } from '../build/street-pieces.js';
import { AIRFIELD_METRES } from '../build/terminals.js';
import { CATEGORIES, CATEGORY } from '../categories.js';
import { positionOf } from '../place-table.js';
import { regionNames } from '../regions.js';
import { buildWordIndex } from '../word-index/build-word-index.js';
import { createFinder } from './finder.js';

const IMPORTANCE = 6.8;

/**
 * What a search takes from the operator's records: the municipalities served, a small index of the
 * terminals, and the map's own places for those airports, which must not compete with them.
 */
export function prepareRecords({ areas, airports }, { mapIndex, municipalities }) {
  const isServed = new Uint8Array(MUNICIPALITY_CODES);
  for (const code of areas.flatMap((area) => area.municipalities)) isServed[Number(code)] = 1;

  const hiddenPlaces = new Set();
  mapIndex.categories.forEach((category, place) => {
    if (CATEGORIES[category].kind !== 'airport') return;
    const position = positionOf(mapIndex, place);
    if (airports.some((airport) => metresBetween(airport, position) <= AIRFIELD_METRES)) {
      hiddenPlaces.add(place);
    }
  });

  const places = airports.map((airport, zone) => {
    const area = areas.find(({ id }) => id === airport.areaId);
    const municipality = Number(municipalities.at(airport)?.code ?? area?.municipalities[0] ?? 0);
    const { lat, lng } = airport;
    const category = CATEGORY.airport;
    return {
      names: namesOf(airport),
      category,
      importance: IMPORTANCE,
      lat,
      lng,
      municipality,
      zone,
    };
  });
  const localities = places.map((place, at) => ({
    names: [airports[at].town, ...regionNames(place, place.municipality)],
  }));
  const airportIndex = buildWordIndex({ places, localities, zones: places.map((_, at) => [at]) });
  return { isServed, hiddenPlaces, airportIndex, findAirports: createFinder(airportIndex) };
}

/** With each name also "… Terminal 2" and "… T2", since people say either, or leave it out. */
function namesOf({ names, aliases, code, terminal }) {
  const all = [...Object.values(names), code, ...aliases];
  if (!terminal) return all;
  const bare = all.map((name) => name.replace(/\bT\d\b|\bterminal \d\b/i, ''));
  const endings = ['', terminal, `Terminal ${terminal.replace(/^T/, '')}`];
  return bare.flatMap((name) => endings.map((ending) => `${name} ${ending}`));
}
