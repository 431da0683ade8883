import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@taxi-request/common';
import { startTestServer } from '../../testing/test-server.js';
import {
  FROM_AIRPORT,
  MALAGA_AIRPORT,
  MALAGA_CENTRE,
  acceptedRide,
  northOf,
  outcome,
  requestRide,
} from '../../testing/trips.js';

const offerCounts = (drivers) =>
  Promise.all(drivers.map(async (driver) => (await driver.call('GET /offers')).length));
const driversAt = (server, centre, distances) =>
  Promise.all(distances.map((metres) => server.onlineDriver(northOf(centre, metres))));

test('a request reaches 5 km, and 10 km from an airport', async (t) => {
  const server = await startTestServer(t);
  const inTown = await driversAt(server, MALAGA_CENTRE, [4990, 5010]);
  const corner = northOf({ ...MALAGA_CENTRE, lng: MALAGA_CENTRE.lng + 0.045 }, 4000);
  inTown.push(await server.onlineDriver(corner));
  await requestRide(await server.signUp());
  assert.deepEqual(await offerCounts(inTown), [1, 0, 0]);

  const byAirport = await driversAt(server, MALAGA_AIRPORT, [-9990, -10010]);
  await requestRide(await server.signUp(), FROM_AIRPORT);
  assert.deepEqual(await offerCounts(byAirport), [1, 0]);
});

test('only the nearest fifteen get it, however late others come', async (t) => {
  const server = await startTestServer(t);
  const distances = Array.from(
    { length: 18 },
    (_, index) => (18 - index) * (index % 2 ? 150 : -150),
  );
  const drivers = await driversAt(server, MALAGA_CENTRE, distances);
  const ride = await requestRide(await server.signUp());
  await drivers[0].call('POST /me/driver/position', MALAGA_CENTRE);

  assert.equal(ride.driverCount, 15);
  assert.deepEqual(await offerCounts(drivers), [0, 0, 0, ...Array(15).fill(1)]);
});

test('busy, offline, unverified and silent drivers, and those with no membership, are left out', async (t) => {
  const server = await startTestServer(t);
  await acceptedRide(server);
  const seenAgo = (ms) => ({ lastSeenAt: server.clock.now() - ms });
  const states = [
    { online: 0 },
    { verification: 'pending' },
    { membershipActive: 0 },
    seenAgo(2 * MINUTE_MS + 1),
    seenAgo(2 * MINUTE_MS),
  ];
  const drivers = await Promise.all(
    states.map((driver) => server.onlineDriver(MALAGA_CENTRE, { driver })),
  );

  assert.equal((await requestRide(await server.signUp())).driverCount, 1);
  assert.deepEqual(await offerCounts(drivers), [0, 0, 0, 0, 1]);
});

test('a driver who comes online while a request is open gets it once, and the count rises', async (t) => {
  const server = await startTestServer(t);
  const [passenger, driver] = [await server.signUp(), await server.signUp({ role: 'driver' })];
  const [passengerSocket, driverSocket] = [await passenger.connect(), await driver.connect()];
  const ride = await requestRide(passenger);
  assert.equal(ride.driverCount, 0);

  await driver.call('PATCH /me/driver', { online: true });
  for (const metres of [900, 800])
    await driverSocket.ask('driver.position', northOf(MALAGA_CENTRE, metres));

  await passengerSocket.hears('ride.status', (event) => event.ride.driverCount === 1);
  assert.equal((await driverSocket.hears('offer.new')).rideId, ride.id);
  assert.equal((await passenger.call(`GET /rides/${ride.id}`)).driverCount, 1);
});

test('a dismissed offer stays hidden from that driver alone', async (t) => {
  const server = await startTestServer(t);
  const drivers = await driversAt(server, MALAGA_CENTRE, [100, 200]);
  const ride = await requestRide(await server.signUp());
  await drivers[0].call(`POST /rides/${ride.id}/dismiss`);
  await drivers[0].call('POST /me/driver/position', MALAGA_CENTRE);
  assert.deepEqual(await offerCounts(drivers), [0, 1]);
});

test('the other drivers hear why an offer has gone', async (t) => {
  const server = await startTestServer(t);
  const [winner, other] = await driversAt(server, MALAGA_CENTRE, [100, 200]);
  const socket = await other.connect();
  const passenger = await server.signUp();

  const cancelled = await requestRide(passenger);
  await passenger.call(`POST /rides/${cancelled.id}/cancel`);
  const taken = await requestRide(passenger);
  await winner.call(`POST /rides/${taken.id}/accept`);

  await socket.hears('offer.taken', ({ rideId }) => rideId === taken.id);
  assert.deepEqual(socket.heard('offer.taken'), [
    { rideId: cancelled.id, reason: 'cancelled' },
    { rideId: taken.id, reason: 'taken' },
  ]);
  assert.deepEqual(socket.heard('ride.status'), []);
  assert.equal(
    outcome(await other.send(`POST /rides/${cancelled.id}/accept`)),
    '409 request_closed',
  );
  assert.deepEqual(await offerCounts([other]), [0]);
});

test('a driver who went offline or was rejected after the offer cannot accept it', async (t) => {
  const server = await startTestServer(t);
  const [offline, rejected] = await driversAt(server, MALAGA_CENTRE, [100, 200]);
  const ride = await requestRide(await server.signUp());
  await offline.call('PATCH /me/driver', { online: false });
  await server.operator('drivers', 'reject', rejected.email);

  assert.equal(outcome(await offline.send(`POST /rides/${ride.id}/accept`)), '409 driver_offline');
  assert.equal(
    outcome(await rejected.send(`POST /rides/${ride.id}/accept`)),
    '403 driver_not_verified',
  );
});
