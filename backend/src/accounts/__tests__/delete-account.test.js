import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DRIVER_STEPS, SYSTEM_CANCEL_REASONS } from '@taxi-request/common';
import { dumpDatabase } from '../../testing/dump-database.js';
import { eventually } from '../../testing/event-log.js';
import { TAXI } from '../../testing/people.js';
import { newSqliteUrl } from '../../testing/test-database.js';
import { startTestServer } from '../../testing/test-server.js';
import { MALAGA_AIRPORT, acceptedRide, driveThrough, outcome } from '../../testing/trips.js';

const HOME = { lat: 36.718123, lng: -4.422456, label: 'Secret Villa', address: 'Calle Secreta 7' };

/** A finished ride with something personal in every place that can hold it. Resolves to its `traces` too. */
async function rideWithTraces(server) {
  const person = {
    displayName: 'Private Passenger',
    email: 'private@example.com',
    phone: '+34 600 123 456',
  };
  const scene = await acceptedRide(server, {
    passenger: person,
    driver: { displayName: 'Private Driver', email: 'cabbie@example.com' },
    trip: { pickup: HOME, note: 'Ring the blue bell' },
  });
  const { passenger, driver, ride } = scene;
  await passenger.call('POST /favourites', { label: 'Hideaway', place: HOME });
  await passenger.call('POST /quotes', { pickup: MALAGA_AIRPORT, destination: HOME });
  await (await passenger.connect()).ask('chat.send', { rideId: ride.id, body: 'I wear a red hat' });
  await (
    await driver.connect()
  ).ask('chat.send', { rideId: ride.id, body: 'Coming, Private Passenger' });
  await driveThrough(driver, ride, DRIVER_STEPS);
  const texts = ['Hideaway', 'blue bell', 'red hat', ride.quote.routePolyline.slice(0, 6)];
  return {
    ...scene,
    traces: [...Object.values(person), ...Object.values(HOME).map(String), ...texts],
  };
}

const found = (traces, text) => traces.filter((trace) => text.includes(trace));
const storedText = async (server) => JSON.stringify(await dumpDatabase(server.db));

test('neither side can delete their account during a ride', async (t) => {
  const { passenger, driver } = await acceptedRide(await startTestServer(t));
  for (const person of [passenger, driver])
    assert.equal(outcome(await person.send('DELETE /me')), '409 active_ride');
});

test('a deleted passenger leaves nothing personal, and the driver keeps a ride between towns', async (t) => {
  const server = await startTestServer(t);
  const { passenger, driver, traces } = await rideWithTraces(server);
  const socket = await passenger.connect();
  assert.deepEqual(found(traces, await storedText(server)), traces);

  await passenger.call('DELETE /me');

  assert.deepEqual(found(traces, await storedText(server)), []);
  await eventually(() => socket.disconnected);
  assert.equal(outcome(await passenger.send('GET /me')), '401 unauthorized');
  const [ride] = await driver.call('GET /rides');
  assert.deepEqual(
    [ride.status, ride.passenger, ride.quote.pickup.address],
    ['completed', null, 'Málaga'],
  );
});

test('SQLite’s files keep no old copy either', async (t) => {
  const databaseUrl = newSqliteUrl();
  const { passenger, traces } = await rideWithTraces(await startTestServer(t, { databaseUrl }));
  const dir = path.dirname(databaseUrl.replace('sqlite:', ''));
  const onDisk = () =>
    readdirSync(dir)
      .map((name) => readFileSync(path.join(dir, name), 'utf8'))
      .join();

  assert.deepEqual(found(traces, onDisk()), traces);
  await passenger.call('DELETE /me');
  assert.deepEqual(found(traces, onDisk()), []);
});

test('a deleted driver leaves no name or plate, and the email is free again', async (t) => {
  const server = await startTestServer(t);
  const { passenger, driver } = await rideWithTraces(server);
  await driver.call('DELETE /me');

  assert.deepEqual(
    found(['Private Driver', driver.email, TAXI.vehiclePlate, 'Coming,'], await storedText(server)),
    [],
  );
  const [ride] = await passenger.call('GET /rides');
  assert.deepEqual([ride.driver, ride.quote.pickup.label], [null, HOME.label]);

  const form = {
    email: driver.email,
    password: driver.password,
    role: 'driver',
    displayName: 'New',
    language: 'es',
  };
  const { token } = await server.client().call('POST /auth/sign-in', form);
  assert.deepEqual(await server.client(token).call('GET /rides'), []);
});

test('a driver’s reason for cancelling goes with the passenger’s account, but the system’s stays', async (t) => {
  const server = await startTestServer(t);
  const reasonAfterDeletion = async (end) => {
    const scene = await acceptedRide(server);
    await end(scene);
    await scene.passenger.call('DELETE /me');
    return (await scene.driver.call(`GET /rides/${scene.ride.id}`)).cancelReason;
  };
  const byDriver = ({ driver, ride }) =>
    driver.call(`POST /rides/${ride.id}/cancel`, { reason: 'Nobody at Secret Villa' });
  const byOperator = ({ ride }) => server.operator('rides', 'end', ride.id);

  assert.equal(await reasonAfterDeletion(byDriver), null);
  assert.equal(await reasonAfterDeletion(byOperator), SYSTEM_CANCEL_REASONS.operator);
});
