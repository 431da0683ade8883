import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';

const BLOCK_METRES = 160;
/** Streets stop this many blocks short of the water. */
const BEACH_BLOCKS = 0.4;
const AVENUE_EVERY = 6;
const NUMBERED_STREETS = 3;
const CATALAN_PROVINCES = ['07', '08', '17', '43'];

const WORDS = {
  es: {
    avenues: ['Avenida', 'Bulevar'],
    streets: ['Calle', 'Pasaje', 'Camino', 'Paseo', 'Ronda', 'Travesía'],
    names: `del Mar, Mayor, del Sol, de la Luna, del Faro, del Mercado, de las Flores, de la Fuente,
      del Olivo, del Naranjo, de la Palmera, del Pino, del Molino, de la Ermita, del Río, de la Brisa,
      de las Redes, del Ancla, de la Gaviota, del Coral, de la Duna, del Jazmín, del Romero, del Laurel,
      de la Viña, del Almendro, de la Sierra, del Alba, de la Estrella, del Levante`,
  },
  ca: {
    avenues: ['Avinguda', 'Rambla'],
    streets: ['Carrer', 'Passatge', 'Camí', 'Passeig', 'Ronda', 'Travessera'],
    names: `del Mar, Major, del Sol, de la Lluna, del Far, del Mercat, de les Flors, de la Font,
      de l'Olivera, del Taronger, de la Palmera, del Pi, del Molí, de l'Ermita, del Riu, de la Brisa,
      de les Xarxes, de l'Àncora, de la Gavina, del Corall, de la Duna, del Gessamí, del Romaní,
      del Llorer, de la Vinya, de l'Ametller, de la Serra, de l'Alba, de l'Estel, de Llevant`,
  },
};

/** Hands out one municipality's street names, none twice. */
export function createStreetNamer(code) {
  const words = WORDS[CATALAN_PROVINCES.includes(code.slice(0, 2)) ? 'ca' : 'es'];
  const names = words.names.split(/,\s*/);
  const used = { avenues: 0, streets: 0 };
  return (isAvenue) => {
    const kind = isAvenue ? 'avenues' : 'streets';
    const number = used[kind]++;
    return `${words[kind][Math.floor(number / names.length)]} ${names[number % names.length]}`;
  };
}

/** A town's `streets` (`{ points, tags }`) and `places` (`{ lat, lng, tags }`). */
export function drawTown(town, { isOnLand, nextStreetName }) {
  const [halfWidth, halfHeight] = town.blocks.split('x').map((blocks) => blocks / 2);
  const pointAt = gridOf(town);
  const isBuiltUp = ([column, row]) => {
    const raggedEdge = 1.1 + 0.15 * Math.sin(Math.atan2(row, column) * 5 + town.lat * 50);
    const isDry = (east, north) => isOnLand(pointAt([column + east, row + north]));
    return (
      Math.hypot(column / halfWidth, row / halfHeight) <= raggedEdge &&
      [-BEACH_BLOCKS, BEACH_BLOCKS].every((step) => isDry(step, 0) && isDry(0, step))
    );
  };

  const streets = [];
  const places = [townPlace(town), ...hotels(town, pointAt)];
  const directions = [
    { lines: halfHeight, length: halfWidth, cell: (along, across) => [along, across] },
    { lines: halfWidth, length: halfHeight, cell: (along, across) => [across, along] },
  ];
  for (const across of outwardsTo(Math.max(halfWidth, halfHeight))) {
    for (const { lines, length, cell } of directions) {
      if (Math.abs(across) > lines) continue;
      const span = outwardsTo(length + 1).sort((a, b) => a - b);
      const run = longestRun(
        span,
        (along) =>
          isBuiltUp(cell(along, across)) &&
          [-1, 1].some((side) => isBuiltUp(cell(along, across + side))),
      );
      if (run.length < 3) continue;

      const isAvenue = across % AVENUE_EVERY === 0;
      const name = nextStreetName(isAvenue);
      const points = run.map((along) => pointAt(cell(along, across)));
      streets.push({ points, tags: { highway: isAvenue ? 'tertiary' : 'residential', name } });
      if (Math.abs(across) * 2 >= NUMBERED_STREETS) continue;
      places.push(...houses(name, run, (along, aside) => pointAt(cell(along, across + aside))));
    }
  }
  return { streets, places };
}

/** Maps `[column, row]` to a point, bending the grid a little. The centre stays where the town is. */
function gridOf({ lat, lng, turn }) {
  const angle = (turn * Math.PI) / 180;
  return ([column, row]) => {
    const x = (column + 0.5 * Math.sin(row / 4) + 0.18 * Math.sin(column * 1.3)) * BLOCK_METRES;
    const y = (row + 0.6 * Math.sin(column / 5) + 0.18 * Math.sin(row * 1.7)) * BLOCK_METRES;
    return {
      lat: lat + (x * Math.sin(angle) + y * Math.cos(angle)) / METRES_PER_DEGREE,
      lng: lng + (x * Math.cos(angle) - y * Math.sin(angle)) / metresPerDegreeLng(lat),
    };
  };
}

function townPlace({ lat, lng, name, place, population, spanishName }) {
  return { lat, lng, tags: { place, name, population, 'name:es': spanishName } };
}

function hotels({ name, place }, pointAt) {
  if (place === 'suburb') return [];
  return [
    { ...pointAt([1.5, 1.15]), tags: { tourism: 'hotel', name: `Sample Hotel ${name}` } },
    { ...pointAt([-1.5, 0.85]), tags: { tourism: 'hotel', name: `Sample Suites ${name}` } },
  ];
}

/** Two houses to a block: odd numbers on one side of the street, even on the other. */
function houses(street, run, pointAt) {
  return run.slice(0, -1).flatMap((along, block) =>
    [1, 2].map((side) => ({
      ...pointAt(along + 0.5, side === 1 ? 0.1 : -0.1),
      tags: { 'addr:street': street, 'addr:housenumber': String(block * 2 + side) },
    })),
  );
}

/** 0, 1, -1, 2, -2, … so that the streets at the centre are named first. */
const outwardsTo = (limit) =>
  Array.from({ length: limit * 2 + 1 }, (_, i) => (i % 2 === 1 ? (i + 1) / 2 : -i / 2));

function longestRun(values, isKept) {
  const runs = [[]];
  for (const value of values) {
    if (isKept(value)) runs.at(-1).push(value);
    else runs.push([]);
  }
  return runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
}
