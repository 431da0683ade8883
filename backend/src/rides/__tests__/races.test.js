import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/test-server.js';
import { MALAGA_CENTRE, TO_AIRPORT, outcome, requestRide } from '../../testing/trips.js';

const together = async (calls) => (await Promise.all(calls)).map(outcome).sort();

test('of fifteen drivers who accept at once, one wins', async (t) => {
  const server = await startTestServer(t);
  const drivers = await Promise.all(
    Array.from({ length: 15 }, () => server.onlineDriver(MALAGA_CENTRE)),
  );
  const ride = await requestRide(await server.signUp());

  const outcomes = await together(
    drivers.map((driver) => driver.send(`POST /rides/${ride.id}/accept`)),
  );
  assert.deepEqual(outcomes, ['200', ...Array(14).fill('409 taken')]);
});

test('a driver who accepts two rides at once gets one, and the other is still searching', async (t) => {
  const server = await startTestServer(t);
  const driver = await server.onlineDriver(MALAGA_CENTRE);
  const rides = [
    await requestRide(await server.signUp()),
    await requestRide(await server.signUp()),
  ];

  assert.deepEqual(await together(rides.map(({ id }) => driver.send(`POST /rides/${id}/accept`))), [
    '200',
    '409 active_ride',
  ]);
  const stored = await server.db.selectFrom('rides').select('status').orderBy('status').execute();
  assert.deepEqual(stored, [{ status: 'arriving' }, { status: 'searching' }]);
});

test('two requests at once make one ride and one set of offers', async (t) => {
  const server = await startTestServer(t);
  const driver = await server.onlineDriver(MALAGA_CENTRE);
  const passenger = await server.signUp();
  const request = { quoteId: (await passenger.call('POST /quotes', TO_AIRPORT)).id, passengers: 1 };

  assert.deepEqual(await together([1, 2].map(() => passenger.send('POST /rides', request))), [
    '200',
    '409 active_ride',
  ]);
  assert.equal((await passenger.call('GET /rides')).length, 1);
  assert.equal((await driver.call('GET /offers')).length, 1);
});

const ORDERS = {
  'cancel first': (cancel, accept) => cancel().then(accept),
  'accept first': (cancel, accept) => accept().then(cancel),
  'both at once': (cancel, accept) => Promise.all([accept(), cancel()]),
};

for (const [order, race] of Object.entries(ORDERS)) {
  test(`cancel races with accept, ${order}: cancelled on both phones, and the driver is free`, async (t) => {
    const server = await startTestServer(t);
    const [driver, passenger] = [await server.onlineDriver(MALAGA_CENTRE), await server.signUp()];
    const socket = await driver.connect();
    const { id } = await requestRide(passenger);

    let accepted;
    await race(
      () => passenger.call(`POST /rides/${id}/cancel`),
      async () => (accepted = await driver.send(`POST /rides/${id}/accept`)),
    );

    if (accepted.status === 200)
      await socket.hears('ride.status', ({ status }) => status === 'cancelled_passenger');
    else await socket.hears('offer.taken', ({ reason }) => reason === 'cancelled');
    assert.equal((await passenger.call(`GET /rides/${id}`)).status, 'cancelled_passenger');
    assert.deepEqual(await driver.call('GET /rides/active'), { ride: null });
  });
}
