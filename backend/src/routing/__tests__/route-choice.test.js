import { describe, test } from 'node:test';
import { assertNear } from './assertions.js';
import { drawMap } from './drawn-map.js';

const STREET_METRES = 2000;
const BYPASS_METRES = 3400;

/** The distance driven between the ends of a street with 19 crossroads and a bypass with none. */
async function metresDriven({ crossStreet = {}, otherStreets = 0 }) {
  const bypassNorth = (BYPASS_METRES - STREET_METRES) / 2;
  const nodes = { west: [0, bypassNorth], east: [STREET_METRES, bypassNorth] };
  const street = Array.from({ length: 21 }, (_, i) => `s${i}`);
  const ways = { [street.join(' ')]: {}, 's0 west east s20': {} };
  street.forEach((name, i) => {
    nodes[name] = [i * 100, 0];
    if (i === 0 || i === 20) return;
    nodes[`north${i}`] = [i * 100, 30];
    nodes[`south${i}`] = [i * 100, -30];
    ways[`north${i} ${name} south${i}`] = crossStreet;
  });
  for (let i = 0; i < otherStreets; i++) {
    nodes[`from${i}`] = [0, -100 - i * 4];
    nodes[`to${i}`] = [STREET_METRES, -100 - i * 4];
    ways[`from${i} to${i}`] = {};
  }
  const { route } = await drawMap({ nodes, ways });
  return route(nodes.s0, nodes.s20).distanceMetres;
}

describe('a street of crossroads or a longer way round', () => {
  test('the street, in a village', async () => {
    assertNear(await metresDriven({}), STREET_METRES, 20);
  });

  test('the way round, in a district dense with roads', async () => {
    assertNear(await metresDriven({ otherStreets: 200 }), BYPASS_METRES, 20);
  });

  test('the way round, where the street has to cross main roads', async () => {
    assertNear(await metresDriven({ crossStreet: { highway: 'primary' } }), BYPASS_METRES, 20);
  });
});
