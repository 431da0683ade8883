import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DURATIONS, SECOND_MS } from '@taxi-request/common';
import { acceptedRide, driveThrough, requestRide } from '../backend/src/testing/trips.js';
import { startApp } from './support/app.js';
import { button, see, seeNo, tap } from './support/page.js';
import { openAs, seeStep } from './support/rides.js';

const banner = (page) => page.getByTestId('connection-banner');

test('a cancel made offline fails with Retry, and the taxi that arrived meanwhile shows', async (t) => {
  const server = await startApp(t);
  const { passenger, driver, ride } = await acceptedRide(server);
  const page = await openAs(t, server, passenger);
  await tap(page, 'Cancel');

  await page.context().setOffline(true);
  await tap(page, 'Yes, cancel');
  await see(page, 'We can’t reach the server');
  await button(page, 'Retry').waitFor();
  await driveThrough(driver, ride, ['arrived']);

  await page.context().setOffline(false);
  await seeStep(page, 'Arrived: now');
  await seeNo(page, 'Cancel this ride?');
  await banner(page).waitFor({ state: 'hidden' });
  assert.equal((await passenger.call(`GET /rides/${ride.id}`)).status, 'arrived');
});

test('a slow older poll does not undo a newer status', async (t) => {
  const server = await startApp(t);
  const { passenger, driver, ride } = await acceptedRide(server);
  const page = await openAs(t, server, passenger);
  await seeStep(page, 'On the way: now');

  const pollUrl = `${server.url}/rides/${ride.id}`;
  const older = await passenger.call(`GET /rides/${ride.id}`);
  const heldPolls = [];
  await page.route(pollUrl, (route) => heldPolls.push(route));
  await Promise.all([page.waitForRequest(pollUrl), server.restart()]);
  await banner(page).waitFor({ state: 'hidden' });
  await driveThrough(driver, ride, ['arrived']);
  await seeStep(page, 'Arrived: now');

  // The app asks for the messages only after it has taken in the ride.
  const takenIn = page.waitForResponse(`${pollUrl}/messages`);
  await Promise.all(heldPolls.map((route) => route.fulfill({ json: older })));
  await takenIn;
  assert.equal(await page.getByRole('listitem', { name: 'Arrived: now' }).count(), 1);
});

test('a request expires across a restart of the server', async (t) => {
  const server = await startApp(t);
  const passenger = await server.signUp();
  await requestRide(passenger);
  const page = await openAs(t, server, passenger);
  await see(page, 'Finding you a taxi');

  await server.stop();
  try {
    await see(page, 'Connection lost. Reconnecting…');
    server.clock.advance(DURATIONS.requestOpenMs + SECOND_MS);
  } finally {
    await server.start();
  }

  await see(page, 'No driver accepted');
  await button(page, 'Retry').waitFor();
  await banner(page).waitFor({ state: 'hidden' });
});

test('a session that the server ends returns to Welcome', async (t) => {
  const server = await startApp(t);
  const passenger = await server.signUp();
  const page = await openAs(t, server, passenger, { at: '/history' });
  await see(page, 'No rides yet');

  await passenger.call('POST /auth/sign-out');
  await page.waitForURL('**/welcome');
});
