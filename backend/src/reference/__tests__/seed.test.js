import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../../testing/test-database.js';
import { checkTables } from '../checks/index.js';
import { seedRecords } from '../seed.js';
import { readState, readTables } from '../store.js';
import { clock, openSeeded, shipped, tariff, toRemovalCsv } from './records.js';

const isSameBand = (a, b) => a.zone === b.zone && a.band === b.band;

/** The shipped tables of a later release, in which these tariffs differ. */
const releaseWith = (...changed) => ({
  ...shipped,
  tariffs: shipped.tariffs.map((old) => changed.find((record) => isSameBand(record, old)) ?? old),
});

test('the shipped records have no error and nothing unusual', () => {
  assert.deepEqual(checkTables(shipped, clock.now(), ['error', 'unusual']), []);
});

test('several starts at once seed the records once, and a later start writes nothing', async (t) => {
  const db = await createTestDatabase(t);
  await Promise.all([1, 2, 3].map(() => seedRecords({ db, clock }, shipped)));
  assert.deepEqual(await readTables(db), shipped);

  const state = await readState(db);
  await seedRecords({ db, clock }, shipped);
  assert.deepEqual(await readState(db), state);
});

test("an upgrade keeps the operator's changes and removals, and renews everything else", async (t) => {
  const { db, importRows, importCsv } = await openSeeded(t);
  const own = tariff('malaga-urban', 'day', { perKm: 1.1 });
  // The whole table goes back in, as it does after an export.
  await importRows('tariffs', releaseWith(own).tariffs);
  await importCsv('fixed-fares', toRemovalCsv('fixed-fares', shipped['fixed-fares']));

  const renewed = tariff('ibiza', 'day', { perKm: 1.3 });
  const release = {
    ...releaseWith(renewed, { ...own, perKm: 1.07 }),
    holidays: shipped.holidays.slice(1),
  };
  assert.deepEqual(await seedRecords({ db, clock }, release), []);

  assert.deepEqual(await readTables(db), {
    ...release,
    tariffs: releaseWith(own, renewed).tariffs,
    'fixed-fares': [],
  });
});

test("a release that would open a gap beside the operator's records waits until that is settled", async (t) => {
  const { db, importRows } = await openSeeded(t);
  const own = tariff('canarias-t3', 'night', { perKm: 1.6 });
  await importRows('tariffs', [own]);

  const shorterDays = ['day', 'weekend'].map((band) =>
    tariff('canarias-t3', band, { to: 21 * 60 }),
  );
  const longerNight = { ...own, from: 21 * 60 };
  const release = {
    ...releaseWith(...shorterDays, longerNight),
    holidays: shipped.holidays.slice(1),
  };

  const [conflict] = await seedRecords({ db, clock }, release);
  assert.match(conflict.message, /Gap: no tariff covers 21:00–22:00/);
  assert.deepEqual(await readTables(db), { ...release, tariffs: releaseWith(own).tariffs });

  await importRows('tariffs', [...shorterDays, longerNight]);
  assert.deepEqual(await seedRecords({ db, clock }, release), []);
});
