import {
  configSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
} from '@taxi-request/common';
import { z } from 'zod';
import { languageOf } from '../http/language.js';
import { route } from '../http/route.js';
import { airportPlace } from '../places/index.js';

const OSM_CREDIT = '© OpenStreetMap contributors';

function tileSettings({ mapboxToken }, map) {
  if (!mapboxToken) {
    return {
      provider: 'backend',
      urlTemplate: '/tiles/{z}/{x}/{y}.png',
      maxZoom: map.tiles.maxZoom,
      attribution: OSM_CREDIT,
    };
  }
  return {
    provider: 'mapbox',
    urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxToken}`,
    maxZoom: 20,
    attribution: `© Mapbox ${OSM_CREDIT}`,
  };
}

function tileParamsSchema(maxZoom) {
  const index = z.coerce.number().int().min(0);
  return z
    .object({ z: index.max(maxZoom), x: index, y: index })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile');
}

export function mapRoutes({ settings, map, reference }) {
  const lookUpContext = async (request) => ({
    records: await reference.current(),
    language: languageOf(request),
  });

  return [
    route('GET /config', {
      summary: 'Tile settings, service areas and airports',
      returns: configSchema,
      async handle(request) {
        const { records, language } = await lookUpContext(request);
        return {
          sampleMap: map.info.sample,
          tiles: tileSettings(settings, map),
          areas: records.areas,
          airports: records.airports.map((airport) => airportPlace(airport, language)),
        };
      },
    }),
    route('GET /places', {
      summary: 'Places that match typed text, best first; a position is only a bias',
      querystring: placeQuerySchema,
      returns: z.array(placeSchema),
      async handle(request) {
        const { q, lat, lng } = request.query;
        const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
        return map.places.search(q, { ...(await lookUpContext(request)), near });
      },
    }),
    route('GET /places/reverse', {
      summary: 'Name a pin or the device’s position',
      querystring: pointQuerySchema,
      returns: placeSchema,
      handle: async (request) => map.places.reverse(request.query, await lookUpContext(request)),
    }),
    route('GET /tiles/:z/:x/:y.png', {
      summary: 'A map tile drawn from the backend’s own map',
      access: 'public',
      params: tileParamsSchema(map.tiles.maxZoom),
      image: 'image/png',
      handle({ params }, reply) {
        reply.header('cache-control', 'public, max-age=3600');
        return map.tiles.draw(params.z, params.x, params.y);
      },
    }),
  ];
}
