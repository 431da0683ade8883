import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shippedRecords } from '../../reference/index.js';
import { airportAt } from '../index.js';
import { offset } from './draw-places.js';
import { drawTowns, MALAGA } from './drawn-towns.js';

const records = shippedRecords();
const { places } = await drawTowns().open();
const reverse = (point, language = 'en') => places.reverse(point, { records, language });
const at = (east, north) => offset(MALAGA, east, north);

test('a pin by a door takes its address, and stays where it is', () => {
  const pin = at(22, 304);
  assert.deepEqual(reverse(pin), {
    ...pin,
    label: 'Calle Marqués de Almenara 4',
    address: 'Calle Marqués de Almenara 4, Málaga',
    placeId: null,
    isAirport: false,
    kind: 'address',
    town: 'Málaga',
  });
});

test('a pin far from any door or junction takes the street that it is beside', () => {
  assert.equal(reverse(at(250, 320)).label, 'Calle Marqués de Almenara');
  assert.equal(reverse(at(200, 560)).label, 'Pasaje de Almenara');
});

test('a pin at a hotel takes its name rather than its door', () => {
  const { label, address, placeId } = reverse(at(-990, 10));
  assert.deepEqual([label, address, placeId], ['Buenaventura', 'Paseo del Faro 8, Málaga', null]);
});

test('a pin in open country or at sea is named by its coordinates', () => {
  const inCountry = reverse({ lat: 36.79, lng: -4.35 });
  assert.deepEqual(
    [inCountry.label, inCountry.kind, inCountry.address],
    [null, 'pin', '36.79000, -4.35000, Málaga'],
  );
  const atSea = reverse({ lat: 36, lng: -4 });
  assert.deepEqual([atSea.address, atSea.town], ['36.00000, -4.00000', null]);
});

test("a pin within a terminal's radius is that airport, and one beyond it is not", () => {
  const terminal = records.airports.find(({ id }) => id === 'BCN-T2');
  const inside = offset(terminal, terminal.radiusMetres - 10, 0);
  const outside = offset(terminal, terminal.radiusMetres + 10, 0);
  const { label, placeId, isAirport, lat, lng } = reverse(inside, 'de');
  assert.deepEqual([label, placeId, isAirport], ['Flughafen Barcelona T2', 'airport:BCN-T2', true]);
  assert.deepEqual({ lat, lng }, inside);
  assert.equal(reverse(outside).isAirport, false);
  assert.equal(airportAt(records.airports, outside), undefined);
});
