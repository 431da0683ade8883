import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS, SYSTEM_CANCEL_REASONS } from '@taxi-request/common';
import { startTestServer } from '../../testing/test-server.js';
import {
  MALAGA_CENTRE,
  acceptedRide,
  driveThrough,
  outcome,
  requestRide,
} from '../../testing/trips.js';

async function openRequest(server) {
  const [passenger, driver] = [await server.signUp(), await server.onlineDriver(MALAGA_CENTRE)];
  return { passenger, driver, ride: await requestRide(passenger) };
}

test('a request expires after three minutes, across a restart, and its quote can be sent again', async (t) => {
  const server = await startTestServer(t);
  const { passenger, driver, ride } = await openRequest(server);
  await server.restart();
  const [passengerSocket, driverSocket] = [await passenger.connect(), await driver.connect()];

  server.clock.advance(179 * SECOND_MS);
  await server.sweep();
  assert.equal((await passenger.call(`GET /rides/${ride.id}`)).status, 'searching');

  server.clock.advance(2 * SECOND_MS);
  await passengerSocket.hears('ride.status', ({ status }) => status === 'expired');
  await driverSocket.hears('offer.taken', ({ reason }) => reason === 'expired');

  await driver.call('POST /me/driver/position', MALAGA_CENTRE);
  const retry = await passenger.call('POST /rides', { quoteId: ride.quoteId, passengers: 1 });
  assert.equal(outcome(await driver.send(`POST /rides/${retry.id}/accept`)), '200');
});

test('expiry holds even when no timer has fired', async (t) => {
  const server = await startTestServer(t, { housekeeping: false });
  const { passenger, driver, ride } = await openRequest(server);
  server.clock.advance(181 * SECOND_MS);

  assert.deepEqual(await driver.call('GET /offers'), []);
  assert.equal(outcome(await driver.send(`POST /rides/${ride.id}/accept`)), '409 request_closed');
  await requestRide(passenger);
  assert.deepEqual(
    (await passenger.call('GET /rides')).map(({ status }) => status),
    ['searching', 'expired'],
  );
});

const ABANDONED = [
  { steps: [], after: HOUR_MS, ending: ['cancelled_driver', SYSTEM_CANCEL_REASONS.abandoned] },
  {
    steps: ['arrived'],
    after: HOUR_MS,
    ending: ['cancelled_driver', SYSTEM_CANCEL_REASONS.abandoned],
  },
  { steps: ['arrived', 'in_progress'], after: 3 * HOUR_MS, ending: ['completed', null] },
];

for (const { steps, after, ending } of ABANDONED) {
  test(`a ride left ${steps.at(-1) ?? 'arriving'} ends by itself`, async (t) => {
    const server = await startTestServer(t);
    const { passenger, driver, ride } = await acceptedRide(server);
    await driveThrough(driver, ride, steps);
    const socket = await passenger.connect();

    server.clock.advance(59 * MINUTE_MS);
    assert.equal((await passenger.call('GET /rides/active')).ride.id, ride.id);
    server.clock.advance(after - 59 * MINUTE_MS);
    await server.sweep();

    const { ride: ended } = await socket.hears('ride.status', ({ status }) => status === ending[0]);
    assert.deepEqual([ended.status, ended.cancelReason], ending);
    assert.deepEqual(await driver.call('GET /rides/active'), { ride: null });
  });
}
