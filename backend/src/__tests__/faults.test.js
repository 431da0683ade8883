import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { dumpDatabase } from '../testing/dump-database.js';
import { eventually } from '../testing/event-log.js';
import { startFleet } from '../testing/fleet.js';
import { postgresBin, startPostgresCluster } from '../testing/postgres-cluster.js';
import { postgresServerUrl } from '../testing/test-database.js';
import { startTraffic } from './traffic.js';

const KILLS = 20;
const onSqlite = { skip: Boolean(postgresServerUrl) && 'runs with the SQLite suite' };
const onPostgres = {
  skip: !(postgresServerUrl && postgresBin) && 'needs TEST_DATABASE_URL and TEST_POSTGRES_BIN',
};

async function moreGetsDone({ acknowledged: { rides, messages } }) {
  const [ridesBefore, messagesBefore] = [rides.length, messages.length];
  await eventually(() => rides.length > ridesBefore + 2 && messages.length > messagesBefore);
}

async function killRepeatedly(fleet, traffic) {
  for (let kill = 0; kill < KILLS; kill += 1) {
    await moreGetsDone(traffic);
    await fleet.killAndRestart(kill % fleet.servers.length);
  }
}

async function assertNothingLost(fleet, traffic) {
  await moreGetsDone(traffic);
  await traffic.stop();
  const stored = await dumpDatabase(fleet.db);
  const moves = new Set(stored.rideMoves.map(({ rideId, status }) => `${rideId} ${status}`));
  const driverOf = new Map(stored.rides.map((ride) => [ride.id, ride.driverId]));
  const bodies = new Set(stored.messages.map(({ body }) => body));

  assert.deepEqual(traffic.faults, []);
  assert.deepEqual(
    traffic.acknowledged.rides.filter(({ id, status }) => !moves.has(`${id} ${status}`)),
    [],
  );
  assert.deepEqual(
    traffic.acknowledged.rides.filter(
      ({ id, driverId }) => driverId && driverId !== driverOf.get(id),
    ),
    [],
  );
  assert.deepEqual(
    traffic.acknowledged.messages.filter(({ body }) => !bodies.has(body)),
    [],
  );
  assert.equal(bodies.size, stored.messages.length, 'a message was stored twice');

  for (const person of traffic.people) {
    const active = stored.rides.find(
      (ride) => ride.endedAt === null && [ride.passengerId, ride.driverId].includes(person.id),
    );
    const { ride } = await person.call('GET /rides/active');
    assert.deepEqual([ride?.id, ride?.status], [active?.id, active?.status]);
    await eventually(() => person.socket.connect().connected);
  }
}

async function startBusyFleet(t, count, settings, cleanUp) {
  const fleet = await startFleet(count, settings);
  const traffic = await startTraffic(fleet, 6);
  t.after(() => traffic.stop().then(fleet.close).then(cleanUp));
  return { fleet, traffic };
}

test(
  'a server killed twenty times amid rides and chat loses nothing that it acknowledged',
  onSqlite,
  async (t) => {
    const { fleet, traffic } = await startBusyFleet(t, 1);
    await killRepeatedly(fleet, traffic);
    await assertNothingLost(fleet, traffic);
  },
);

test(
  'so do two on PostgreSQL, which also crashes once while /health says so',
  onPostgres,
  async (t) => {
    const postgres = await startPostgresCluster();
    const { fleet, traffic } = await startBusyFleet(
      t,
      2,
      { DATABASE_URL: postgres.url },
      postgres.remove,
    );
    const healthBecomes = (wanted) =>
      Promise.all(
        [0, 1].map((index) =>
          eventually(
            async () => (await fleet.clientAt(index).send('GET /health')).status === wanted,
          ),
        ),
      );
    await killRepeatedly(fleet, traffic);

    await healthBecomes(200);
    await postgres.crash();
    await healthBecomes(503);
    // Apps must learn that events may be missed, so that they poll and catch up.
    await eventually(() => traffic.people.every(({ socket }) => socket.disconnected));
    await postgres.start();
    await healthBecomes(200);

    await assertNothingLost(fleet, traffic);
    const elsewhere = await fleet.clientAt(1, traffic.people[0].token).connect();
    await traffic.people[0].call('POST /auth/sign-out');
    await eventually(() => elsewhere.disconnected);
  },
);

test(
  'SIGTERM lets a call that has begun finish, sends sockets elsewhere, and exits cleanly',
  onSqlite,
  async (t) => {
    const fleet = await startFleet(1);
    t.after(fleet.close);
    const passenger = await fleet.signUp(0);
    const socket = await passenger.connect();
    const dropped = once(socket, 'disconnect');

    const headers = {
      authorization: `Bearer ${passenger.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slowCall = request(`${fleet.servers[0].url}/me`, { method: 'PATCH', headers });
    await once(slowCall, 'continue');
    const exited = fleet.servers[0].stop('SIGTERM');

    assert.equal((await dropped)[0], 'transport close');
    slowCall.end(JSON.stringify({ displayName: 'Just in time' }));
    const [response] = await once(slowCall, 'response');
    response.resume();

    assert.deepEqual([response.statusCode, await exited], [200, 0]);
    assert.equal((await dumpDatabase(fleet.db)).users[0].displayName, 'Just in time');
  },
);
