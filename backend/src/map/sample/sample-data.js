import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

function readTable(name) {
  const text = readFileSync(path.join(import.meta.dirname, name));
  return parse(text, { columns: true, comment: '#', relax_column_count_less: true });
}

const withPoint = (row) => ({ ...row, lat: Number(row.lat), lng: Number(row.lng) });

/** The tables beside this file, with their lists of stops turned into `{ lat, lng }` points. */
export function readSampleData() {
  const towns = readTable('towns.csv').map(withPoint);
  const landmarks = readTable('landmarks.csv').map(withPoint);

  function pointOf(stop) {
    if (/^\d/.test(stop)) {
      const [lat, lng] = stop.split(' ').map(Number);
      return { lat, lng };
    }
    const named =
      towns.find(({ name }) => name === stop) ?? landmarks.find(({ id }) => id === stop);
    if (!named) throw new Error(`The sample map has no place called "${stop}"`);
    return { lat: named.lat, lng: named.lng };
  }
  const pointsOf = (stops) => (stops ? stops.split(/,\s*/).map(pointOf) : []);

  return {
    towns,
    landmarks: landmarks.map((row) => ({ ...row, runway: pointsOf(row.runway) })),
    coasts: readTable('coasts.csv').map((row) => ({ ...row, outline: pointsOf(row.outline) })),
    roads: readTable('roads.csv').map((row) => ({ ...row, through: pointsOf(row.through) })),
  };
}
