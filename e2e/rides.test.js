import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRIVER_STEPS, DURATIONS, LIMITS } from '@taxi-request/common';
import { TAXI } from '../backend/src/testing/people.js';
import { NO_RATE_LIMITS } from '../backend/src/testing/test-server.js';
import {
  MALAGA_AIRPORT,
  acceptedRide,
  driveThrough,
  northOf,
  requestRide,
} from '../backend/src/testing/trips.js';
import { startApp } from './support/app.js';
import { button, field, openTab, see, seeNo, tap } from './support/page.js';
import { HOTEL, openPassenger, openQuote } from './support/passenger.js';
import { onlineSwitch, openAs, openAsDriver, seeStep } from './support/rides.js';

test('check 6: two drivers', async (t) => {
  const server = await startApp(t);
  async function openOnlineDriver(displayName, metres) {
    const driver = await server.signUp({ role: 'driver', displayName, driver: { acceptsCard: 1 } });
    const position = northOf(MALAGA_AIRPORT, metres);
    const page = await openAsDriver(t, server, driver, { position });
    await onlineSwitch(page).click();
    await see(page, 'No requests right now');
    return page;
  }
  const driverA = await openOnlineDriver('Driver A', 1000);
  const driverB = await openOnlineDriver('Driver B', 2000);
  const { page: passenger } = await openQuote(t, server);

  await tap(passenger, 'Send request');
  await see(passenger, 'Sent to 2 nearby drivers');
  await see(driverA, 'Pickup 1 km away · Málaga');
  await see(driverB, 'Pickup 2 km away · Málaga');
  const offer = await driverB.getByTestId('offer').innerText();
  assert.match(offer, new RegExp(`Approx\\. €\\d+.*Málaga Airport.*${HOTEL}.*1\\s+Passenger`, 's'));
  assert.doesNotMatch(offer, /Test passenger/);

  // With the API out of the passenger's reach, only the socket can bring the news.
  await passenger.route(`${server.url}/rides/**`, (route) => route.abort());
  await tap(driverA, 'Accept');

  await see(driverB, 'Taken');
  await see(passenger, 'Driver A');
  for (const detail of [...Object.values(TAXI), 'Cash or card', /Arrives in about \d+\smin/]) {
    await see(passenger, detail);
  }
  await passenger.getByTestId('marker-taxi').waitFor();
  await see(driverA, 'Test passenger');
  assert.equal(await button(driverB, 'Accept').count(), 0);
});

test('check 7: no acceptance', async (t) => {
  const server = await startApp(t);
  const { page, passenger } = await openPassenger(t, server);
  const expired = await requestRide(passenger, { note: 'Two suitcases' });
  await see(page, 'No drivers nearby right now');
  await see(page, /^[23]:\d\d$/);

  server.clock.advance(DURATIONS.requestOpenMs);
  await see(page, 'No driver accepted');
  assert.equal((await passenger.call(`GET /rides/${expired.id}`)).status, 'expired');

  await tap(page, 'Retry');
  await see(page, 'Finding you a taxi');
  const { ride } = await passenger.call('GET /rides/active');
  assert.deepEqual([ride.quoteId, ride.note], [expired.quoteId, 'Two suitcases']);

  // By now the quote has run out too, so Retry shows a new price and sends nothing.
  server.clock.advance(DURATIONS.quoteValidMs);
  await tap(page, 'Retry');
  await button(page, 'Send request').waitFor();
  assert.equal((await passenger.call('GET /rides')).length, 2);
});

test('check 8: trip progress', async (t) => {
  const server = await startApp(t);
  const { passenger, driver } = await acceptedRide(server);
  const passengerPage = await openAs(t, server, passenger);
  const driverPage = await openAsDriver(t, server, driver);
  await seeStep(passengerPage, 'On the way: now');
  await seeStep(passengerPage, 'Arrived: not yet');

  await tap(driverPage, 'Arrived');
  await seeStep(passengerPage, 'Arrived: now');
  await seeStep(passengerPage, 'On trip: not yet');

  await tap(driverPage, 'Start trip');
  await seeStep(passengerPage, 'On trip: now');
  await seeStep(passengerPage, 'Completed: not yet');

  await tap(driverPage, 'Complete trip');
  await seeStep(passengerPage, 'Completed: done');

  for (const page of [passengerPage, driverPage]) {
    await tap(page, 'Done');
    await openTab(page, 'History');
    const row = await page.getByTestId('past-ride').innerText();
    assert.match(row, /14 Jan 2027.*Completed.*Málaga Airport.*Approx\. €\d+/s);
  }
  await passengerPage.getByTestId('past-ride').click();
  await see(passengerPage, TAXI.vehiclePlate);
});

test('check 10: late cancel', async (t) => {
  const server = await startApp(t);
  const { passenger, driver, ride } = await acceptedRide(server);
  const page = await openAs(t, server, passenger);
  await button(page, 'Cancel').waitFor();

  for (const [status, step] of [
    ['arrived', 'Arrived: now'],
    ['in_progress', 'On trip: now'],
  ]) {
    await driveThrough(driver, ride, [status]);
    await seeStep(page, step);
    assert.equal(await button(page, 'Cancel').count(), 0);
  }
});

test('either side may cancel, and the other is told', async (t) => {
  const server = await startApp(t);
  const { passenger, driver } = await acceptedRide(server);
  const passengerPage = await openAs(t, server, passenger);
  const driverPage = await openAsDriver(t, server, driver);

  await tap(driverPage, 'Cancel ride');
  await tap(driverPage, 'Yes, cancel');
  await see(driverPage, 'Fill this in.');
  await field(driverPage, 'Reason').fill('Flat tyre');
  await tap(driverPage, 'Yes, cancel');
  await see(passengerPage, 'The driver cancelled');
  await see(passengerPage, 'Reason: Flat tyre');

  await tap(driverPage, 'Done');
  await tap(passengerPage, 'Request again');
  await tap(driverPage, 'Accept');
  await see(passengerPage, 'Your taxi is on its way');
  await tap(passengerPage, 'Cancel');
  await tap(passengerPage, 'Yes, cancel');
  await see(driverPage, 'The passenger cancelled');
  await see(passengerPage, 'You cancelled this ride');
});

test('History pages back to the first ride, even one whose passenger has left', async (t) => {
  const server = await startApp(t, { rates: NO_RATE_LIMITS });
  const { passenger: leaver, driver, ride: first } = await acceptedRide(server);
  await leaver.call(`POST /rides/${first.id}/cancel`);
  await leaver.call('DELETE /me');
  const regular = await server.signUp();
  for (let count = 0; count < LIMITS.historyPageSize; count++) {
    const { id } = await requestRide(regular);
    await driver.call(`POST /rides/${id}/accept`);
    await driveThrough(driver, { id }, DRIVER_STEPS);
  }

  const page = await openAsDriver(t, server, driver, { at: '/history' });
  const oldest = page.getByTestId('past-ride').filter({ hasText: 'Cancelled' });
  await page.getByTestId('past-ride').first().hover();
  const scrolling = setInterval(() => page.mouse.wheel(0, 1000).catch(() => {}), 100);
  await oldest.waitFor().finally(() => clearInterval(scrolling));

  await oldest.click();
  await see(page, 'Deleted account');
  await seeNo(page, 'Test passenger');
});
