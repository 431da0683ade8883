import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TOWNS, price } from './price.js';

const {
  malaga,
  marbella,
  alicante,
  elche,
  palma,
  ibiza,
  barcelona,
  elPrat,
  adeje,
  santaCruz,
  madrid,
} = TOWNS;

const AIRPORT = { isAirport: true };
const BARCELONA_T1 = { lat: 41.28757, lng: 2.07328, isAirport: true };
const CRUISE_TERMINAL = { lat: 41.3571, lng: 2.1783 };
const MONTJUIC_CASTLE = { lat: 41.3633, lng: 2.1662 };
const SANTS_STATION = { lat: 41.379, lng: 2.14 };

describe('the zone', () => {
  const cases = [
    ['inside a city', malaga, malaga, 'malaga-urban', 'urban', []],
    ['out of it', malaga, marbella, 'andalucia-interurban', 'interurban', []],
    ['into it', marbella, malaga, 'andalucia-interurban', 'interurban', []],
    ['out of the area', malaga, madrid, 'andalucia-interurban', 'interurban', []],
    ["to another area's city", alicante, barcelona, 'valencia-interurban', 'interurban', []],
    ['between towns of one urban zone', elPrat, barcelona, 'barcelona-amb', 'urban', []],
    [
      'inside a town with no known tariff',
      marbella,
      marbella,
      'malaga-urban',
      'urban',
      ['stand_in_tariff'],
    ],
    ['on an island with one tariff', ibiza, '07046', 'ibiza', 'single', []],
    ['inside a town that uses the regional tariff', adeje, adeje, 'canarias-t3', 'single', []],
    ['inside Santa Cruz', santaCruz, santaCruz, 'canarias-t3', 'single', ['stand_in_tariff']],
  ];
  for (const [title, from, to, ...expected] of cases) {
    test(title, () => {
      const { tariff, notices } = price({ from, to });
      assert.deepEqual([tariff.zoneId, tariff.zoneScope, notices], expected);
    });
  }

  test('a pickup outside the areas is refused', () => {
    assert.throws(() => price({ from: madrid }), { code: 'outside_service_area' });
  });
});

describe('airports', () => {
  test('the supplement is added once, for either end', () => {
    for (const ends of [
      { pickup: AIRPORT },
      { destination: AIRPORT },
      { pickup: AIRPORT, destination: AIRPORT },
    ]) {
      assert.deepEqual(price(ends).breakdown.supplements, [{ code: 'airport', amount: 5.5 }]);
    }
  });

  test('a supplement of nothing is not named', () => {
    assert.deepEqual(price({ from: elche, to: alicante, pickup: AIRPORT }).supplements, []);
  });

  test('their minimum and meter number hold for pickups only', () => {
    const shown = ({ tariff, breakdown }) => [
      tariff.minimumFare,
      tariff.meterNumber,
      breakdown.minimumApplied,
    ];
    assert.deepEqual(shown(price({ pickup: AIRPORT })), [18.24, 'T4', 'airport']);
    assert.deepEqual(shown(price({ destination: AIRPORT })), [4.65, 'T1', null]);
  });
});

test('on a short trip the minimum lifts both ends', () => {
  const { fareLow, fareHigh, breakdown } = price({
    from: barcelona,
    distanceKm: 2,
    durationMin: 4,
  });
  assert.deepEqual([fareLow, fareHigh, breakdown.minimumApplied], [8, 8, 'standard']);
});

test("Andalusia's flag fall is shown only under 12 km", () => {
  const flagFalls = [11.99, 12].map(
    (distanceKm) => price({ to: marbella, distanceKm }).tariff.flagFall,
  );
  assert.deepEqual(flagFalls, [3.66, 0]);
});

test("Mallorca's group supplement has two steps", () => {
  const amounts = [4, 5, 6, 7, 8].map(
    (passengers) => price({ from: palma, passengers }).breakdown.supplements[0]?.amount,
  );
  assert.deepEqual(amounts, [undefined, 3, 3, 6, 6]);
});

describe('the fixed fare to the cruise pier', () => {
  const toPier = {
    from: elPrat,
    to: barcelona,
    pickup: BARCELONA_T1,
    destination: CRUISE_TERMINAL,
  };
  const fromPier = {
    from: barcelona,
    to: elPrat,
    pickup: CRUISE_TERMINAL,
    destination: BARCELONA_T1,
  };

  test('replaces the range both ways, for any group, and does not change at nightfall', () => {
    for (const trip of [toPier, fromPier]) {
      const quote = price({ ...trip, passengers: 6, time: '2027-01-14T19:45' });
      assert.deepEqual([quote.fareLow, quote.fareHigh, quote.breakdown.fixedFare], [46, 46, 46]);
      assert.deepEqual([quote.tariff.name, quote.tariff.meterNumber], ['fixed', 'T-4']);
      assert.deepEqual(
        [quote.supplements, quote.breakdown.meterMayAdd, quote.nextTariff],
        [[], [], null],
      );
    }
  });

  test('needs that airport and that pier', () => {
    const girona = { lat: 41.898, lng: 2.766, isAirport: true };
    assert.equal(price({ ...toPier, destination: MONTJUIC_CASTLE }).breakdown.fixedFare, null);
    assert.equal(
      price({ ...toPier, pickup: { ...BARCELONA_T1, isAirport: false } }).breakdown.fixedFare,
      null,
    );
    assert.equal(
      price({ ...fromPier, to: '17233', destination: girona }).breakdown.fixedFare,
      null,
    );
  });
});

describe('what the meter may add', () => {
  const extrasOf = (trip) => price(trip).breakdown.meterMayAdd;
  const codesOf = (trip) => extrasOf(trip).map(({ code }) => code);

  test('a radio call, where the zone charges one', () => {
    assert.deepEqual(extrasOf({ from: palma }), [{ code: 'radio_call', amount: 1.15, upTo: null }]);
    assert.deepEqual(extrasOf({ from: barcelona }), []);
  });

  test('a port at either end, and a station only at the pickup', () => {
    assert.deepEqual(
      codesOf({ from: barcelona, pickup: SANTS_STATION, destination: CRUISE_TERMINAL }),
      ['port', 'station'],
    );
    assert.deepEqual(
      codesOf({ from: barcelona, pickup: CRUISE_TERMINAL, destination: SANTS_STATION }),
      ['port'],
    );
  });

  test('a mountain road, as a span', () => {
    const saCalobra = { lat: 39.851, lng: 2.8 };
    assert.deepEqual(extrasOf({ from: palma, to: '07019', destination: saCalobra }).at(-1), {
      code: 'mountain',
      amount: 4.26,
      upTo: 8.52,
    });
  });

  test('a group supplement whose amount is not known', () => {
    assert.deepEqual(extrasOf({ passengers: 4 }), []);
    assert.deepEqual(extrasOf({ passengers: 5 }), [{ code: 'group', amount: null, upTo: null }]);
  });

  test('a special night, from its evening to the next morning', () => {
    const times = [
      '2027-12-31T07:00',
      '2027-12-31T19:59',
      '2027-12-31T20:00',
      '2028-01-01T07:59',
      '2028-01-01T08:00',
    ];
    const offered = times.map((time) =>
      codesOf({ from: barcelona, time }).includes('special_night'),
    );
    assert.deepEqual(offered, [false, false, true, true, false]);
  });
});

test('a tariff past its known end still quotes, and says so', () => {
  assert.deepEqual(price({ from: barcelona, time: '2027-01-17T23:59' }).notices, []);
  assert.deepEqual(price({ from: barcelona, time: '2027-01-18T00:00' }).notices, [
    'tariff_past_end',
  ]);
});

test('a time before any tariff is refused, not guessed at', () => {
  assert.throws(() => price({ time: '2020-01-14T12:00' }), { code: 'unavailable' });
});
