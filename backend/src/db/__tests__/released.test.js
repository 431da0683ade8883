import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { postgresServerUrl, reserveDatabase } from '../../testing/test-database.js';
import { startTestServer } from '../../testing/test-server.js';
import { TO_AIRPORT } from '../../testing/trips.js';
import { openDatabase } from '../open-database.js';
import { createPool } from '../postgres.js';

const RELEASED = path.join(import.meta.dirname, 'released');
const KIND = postgresServerUrl ? 'postgres' : 'sqlite';

async function restore(url, dump) {
  if (KIND === 'sqlite') return writeFileSync(url.replace('sqlite:', ''), dump);
  const pool = createPool(url);
  const withoutPsqlCommands = String(dump).replace(/^\\.*$/gm, '');
  await pool.query(withoutPsqlCommands).finally(() => pool.end());
}

/** `actual` without the fields that later releases added. */
function asOf(expected, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => asOf(expected?.[index], item));
  if (!expected || !actual || typeof actual !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, asOf(expected[key], actual[key])]),
  );
}

for (const release of readdirSync(RELEASED)) {
  test(`a database written by release ${release} opens, whole`, async (t) => {
    const fixture = (extension) => readFileSync(path.join(RELEASED, release, KIND + extension));
    const database = await reserveDatabase();
    await restore(database.url, gunzipSync(fixture('.gz')));
    const server = await startTestServer(t, { databaseUrl: database.url });
    t.after(database.drop);

    const people = JSON.parse(fixture('.json'));
    for (const { email, password, token, answers } of people) {
      await server.client().call('POST /auth/sign-in', { email, password });
      for (const [line, expected] of Object.entries(answers)) {
        assert.deepEqual(asOf(expected, await server.client(token).call(line)), expected, line);
      }
    }

    const [passenger, driver] = people.map(({ token }) => server.client(token));
    const photo = await passenger.send(`GET ${(await driver.call('GET /me/driver')).photoUrl}`);
    assert.equal(photo.headers.get('content-type'), 'image/jpeg');
    const onOperatorsHoliday = await passenger.call('POST /quotes', {
      ...TO_AIRPORT,
      at: '2027-08-19T12:00',
    });
    assert.equal(onOperatorsHoliday.tariff.dayReason, 'holiday');
    const [offer] = await driver.call('GET /offers');
    assert.equal((await driver.call(`POST /rides/${offer.rideId}/accept`)).status, 'arriving');
  });
}

test('a database from a newer release is refused rather than misread', async (t) => {
  const { url, drop } = await reserveDatabase();
  t.after(drop);
  const db = await openDatabase(url);
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2099-01-01T00:00:00Z' })
    .execute();
  await db.destroy();
  await assert.rejects(openDatabase(url), /written by a newer release/);
});
