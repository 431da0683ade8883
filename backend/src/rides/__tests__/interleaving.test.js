import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DRIVER_STEPS,
  MINUTE_MS,
  RIDE_STATUSES,
  canMove,
  isActive,
  nextDriverStep,
} from '@taxi-request/common';
import fc from 'fast-check';
import { NO_RATE_LIMITS, startTestServer } from '../../testing/test-server.js';
import { MALAGA_CENTRE, TO_AIRPORT } from '../../testing/trips.js';

const PEOPLE_PER_ROLE = 3;

/** Each takes the world and two picks, and resolves to the server's answer. */
const ACTIONS = {
  async request({ passengers }, who) {
    const quote = await passengers[who].call('POST /quotes', TO_AIRPORT);
    return passengers[who].send('POST /rides', { quoteId: quote.id, passengers: 1 });
  },
  accept: ({ drivers, latestRide }, who, whose) =>
    drivers[who].send(`POST /rides/${latestRide[whose]}/accept`),
  async step({ drivers }, who) {
    const { ride } = await drivers[who].call('GET /rides/active');
    return (
      ride &&
      drivers[who].send(`POST /rides/${ride.id}/status`, { status: nextDriverStep(ride.status) })
    );
  },
  anyStep: ({ drivers, latestRide }, who, whose) =>
    drivers[who].send(`POST /rides/${latestRide[whose]}/status`, {
      status: DRIVER_STEPS[(who + whose) % 3],
    }),
  passengerCancels: ({ passengers, latestRide }, who) =>
    passengers[who].send(`POST /rides/${latestRide[who]}/cancel`),
  driverCancels: ({ drivers, latestRide }, who, whose) =>
    drivers[who].send(`POST /rides/${latestRide[whose]}/cancel`, { reason: 'Any' }),
  report: ({ drivers }, who) => drivers[who].send('POST /me/driver/position', MALAGA_CENTRE),
  wait({ server }, who) {
    server.clock.advance([1, 2, 61][who] * MINUTE_MS);
    return server.sweep();
  },
};

const WEIGHTS = {
  request: 5,
  accept: 6,
  step: 9,
  anyStep: 1,
  passengerCancels: 1,
  driverCancels: 2,
  report: 2,
  wait: 1,
};
const pick = fc.nat(PEOPLE_PER_ROLE - 1);
const actionName = fc.oneof(
  ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
);
const burst = fc.array(fc.tuple(actionName, pick, pick), { minLength: 1, maxLength: 5 });

async function populate(server) {
  const several = (make) => Promise.all(Array.from({ length: PEOPLE_PER_ROLE }, make));
  await server.db.updateTable('drivers').set({ online: 0 }).execute();
  return {
    server,
    passengers: await several(() => server.signUp()),
    drivers: await several(() => server.onlineDriver(MALAGA_CENTRE)),
    latestRide: await several(() => crypto.randomUUID()),
    acknowledged: [],
  };
}

async function act(world, [name, who, whose]) {
  const response = await ACTIONS[name](world, who, whose);
  assert.ok(!(response?.status >= 500), `${name} failed`);
  if (response?.status !== 200) return;
  if (name === 'request') world.latestRide[who] = response.body.id;
  world.acknowledged.push(response.body);
}

async function checkInvariants({ server: { db }, passengers, acknowledged }) {
  const rides = await db
    .selectFrom('rides')
    .selectAll()
    .where(
      'passengerId',
      'in',
      passengers.map(({ id }) => id),
    )
    .execute();
  const busy = rides
    .filter(({ status }) => isActive(status))
    .flatMap((ride) => [ride.passengerId, ride.driverId])
    .filter(Boolean);
  assert.equal(new Set(busy).size, busy.length, 'somebody has two active rides');

  for (const ride of rides) {
    const ofRide = (table) =>
      db.selectFrom(table).selectAll().where('rideId', '=', ride.id).execute();
    const moves = (await ofRide('rideMoves')).sort(
      (a, b) => RIDE_STATUSES.indexOf(a.status) - RIDE_STATUSES.indexOf(b.status),
    );
    const offered = (await ofRide('offers')).map(({ driverId }) => driverId);

    moves
      .slice(1)
      .forEach((move, index) =>
        assert.ok(canMove(moves[index].status, move.status, move.by), 'an illegal move'),
      );
    assert.equal(moves.at(-1).status, ride.status);
    assert.equal(ride.endedAt === null, isActive(ride.status));
    assert.equal(
      ride.driverId !== null,
      moves.some(({ status }) => status === 'accepted'),
    );
    assert.equal(offered.length, ride.driverCount);
    assert.ok(
      ride.driverId === null || offered.includes(ride.driverId),
      'accepted without an offer',
    );

    for (const told of acknowledged.filter(({ id }) => id === ride.id)) {
      assert.ok(
        moves.some(({ status }) => status === told.status),
        'an acknowledged status was lost',
      );
      assert.ok(told.driverId === null || told.driverId === ride.driverId, 'two drivers');
    }
  }
}

test('no interleaving of actions breaks a rule of rides', async (t) => {
  const server = await startTestServer(t, { rates: NO_RATE_LIMITS, housekeeping: false });

  const property = fc.asyncProperty(
    fc.array(burst, { minLength: 20, maxLength: 30 }),
    async (bursts) => {
      const world = await populate(server);
      for (const actions of bursts) {
        await Promise.all(actions.map((action) => act(world, action)));
        await checkInvariants(world);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });

  const reached = await server.db.selectFrom('rideMoves').select('status').distinct().execute();
  assert.deepEqual(reached.map(({ status }) => status).sort(), RIDE_STATUSES.toSorted());
});
