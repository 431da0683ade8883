import { metresBetween } from '@taxi-request/common';

import { AIRFIELD_METRES } from '../build/terminals.js';
import { CATEGORIES, CATEGORY } from '../categories.js';
import { MUNICIPALITY_CODES } from '../municipality-code.js';
import { positionOf } from '../place-table.js';
import { regionNames } from '../regions.js';
import { buildWordIndex } from '../word-index/build-word-index.js';
import { createFinder } from './finder.js';

// An alias is often a person, and "Picasso" is the museum before it is the airport.
const IMPORTANCE = { name: 6.4, alias: 4.6 };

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

  const sites = airports.map((airport, zone) => {
    const { lat, lng, areaId } = airport;
    const area = areas.find(({ id }) => id === areaId);
    const municipality = Number(municipalities.at(airport)?.code ?? area?.municipalities[0] ?? 0);
    return { airport, category: CATEGORY.airport, lat, lng, municipality, zone };
  });
  const entriesUnder = (namesOf, importance) =>
    sites.map((site) => ({
      ...site,
      importance,
      names: withTerminal(namesOf(site.airport), site.airport),
    }));
  const places = [
    ...entriesUnder(({ names, code }) => [...Object.values(names), code], IMPORTANCE.name),
    ...entriesUnder(({ aliases }) => aliases, IMPORTANCE.alias),
  ];
  const localities = sites.map((site) => ({
    names: [site.airport.town, ...regionNames(site, site.municipality)],
  }));
  const index = buildWordIndex({ places, localities, zones: sites.map(({ zone }) => [zone]) });
  return {
    isServed,
    hiddenPlaces,
    findAirports: createFinder(index, mapIndex),
    airportOf: (place) => places[place].airport,
  };
}

/** Each name bare, with "T2" and with "Terminal 2", since people say either, or leave it out. */
function withTerminal(names, { terminal }) {
  if (!terminal) return names;
  const endings = ['', terminal, `Terminal ${terminal.replace(/^T/, '')}`];
  return names
    .map((name) => name.replace(/\bT\d\b|\bterminal \d\b/i, ''))
    .flatMap((name) => endings.map((ending) => `${name} ${ending}`));
}
