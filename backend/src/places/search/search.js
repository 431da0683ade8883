import { LIMITS } from '@taxi-request/common';
import { airportPlace } from '../airports.js';
import { Bias } from './bias.js';
import { createFinder } from './finder.js';
import { Hits } from './hits.js';
import { parseCoordinates, parseQuery } from './parse-query.js';
import { prepareRecords } from './reference-places.js';
import { wordingsOf } from './wordings.js';

const DEFAULT_LIMIT = 8;

// Some hits turn out to read the same as a better one, and are dropped.
const SPARE_HITS = 4;

/** Gives `search(text, { records, near, language, limit })`: places, best first. */
export function createSearch(mapIndex, { describe, reverse, municipalities }) {
  const findOnMap = createFinder(mapIndex);
  const preparedRecords = new WeakMap();

  return (typed, { records, near, language, limit = DEFAULT_LIMIT }) => {
    const text = typed.slice(0, LIMITS.queryLength);
    const point = parseCoordinates(text);
    if (point) return municipalities.at(point) ? [reverse(point, { records, language })] : [];

    if (!preparedRecords.has(records)) {
      preparedRecords.set(records, prepareRecords(records, { mapIndex, municipalities }));
    }
    const { isServed, hiddenPlaces, findAirports, airportOf } = preparedRecords.get(records);
    const { parts, province } = parseQuery(text);
    const bias = new Bias({ isServed, near, province });
    const hits = new Hits(
      limit + SPARE_HITS,
      ({ index, place }) => index === mapIndex && hiddenPlaces.has(place),
    );
    for (const wording of wordingsOf(parts, mapIndex)) {
      findAirports(wording, { bias, hits });
      findOnMap(wording, { bias, hits });
    }

    const results = new Map();
    for (const { index, place, house } of hits.list) {
      const result =
        index === mapIndex
          ? describe(place, { language, house })
          : airportPlace(airportOf(place), language);
      const appearance = [result.kind, result.label, result.address].join('\n');
      if (!results.has(appearance)) results.set(appearance, result);
      if (results.size === limit) break;
    }
    return [...results.values()];
  };
}
