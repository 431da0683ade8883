import { AIRPORT, HOTEL } from '@/testing/fixtures';
import { i18n } from '..';
import { formatsFor } from '../format';
import { placeDetail, placeName } from '../place-text';

const plainSpaces = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  ['en', ['€12.50', '€1.4167', '10.3 km', '520 m', '1 h 5 min', '14 Jan 2027']],
  ['es', ['12,50 €', '1,4167 €', '10,3 km', '520 m', '1 h 5 min', '14 ene 2027']],
  ['de', ['12,50 €', '1,4167 €', '10,3 km', '520 m', '1 h 5 min', '14. Jan. 2027']],
])('%s writes money, distances, durations and dates its own way', (language, expected) => {
  const { money, rate, distance, duration, date } = formatsFor(language);
  const written = [
    money(12.5),
    rate(1.4167),
    distance(10.26),
    distance(0.517),
    duration(65),
    date('2027-01-14'),
  ];
  expect(written.map(plainSpaces)).toEqual(expected);
});

test('a range with equal ends is one amount', () => {
  expect(formatsFor('en').fare({ fareLow: 46, fareHigh: 46 })).toBe('€46.00');
});

test('a place’s second line gives its kind and whereabouts, never its name again', () => {
  const street = { label: 'Calle Mayor', address: 'Calle Mayor, Ronda', kind: 'street' };
  const airport = { ...AIRPORT, address: 'Aeropuerto de Málaga, Málaga' };
  expect([HOTEL, street, airport].map((place) => placeDetail(i18n.t, place))).toEqual([
    'Hotel · Paseo del Parque 1, Málaga',
    'Street · Ronda',
    'Airport · Málaga',
  ]);
  expect(placeName(i18n.t, { lat: 36.7, lng: -4.4 })).toBe('Point on the map');
});
