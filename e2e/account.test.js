import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../backend/src/testing/people.js';
import { MALAGA_CENTRE, requestRide } from '../backend/src/testing/trips.js';
import { openPhone, startApp } from './support/app.js';
import { button, field, openTab, see, tap } from './support/page.js';
import { openPassenger } from './support/passenger.js';

const passwordField = (page, label = 'Password') => page.getByLabel(label, { exact: true });

async function createAccount(page, role) {
  await tap(page, 'New here?');
  await page.getByRole('radio', { name: role }).click();
  await field(page, 'Name').fill('New user');
  await field(page, 'Email').fill(' New.User@example.com ');
  await passwordField(page).fill(PASSWORD);
  await tap(page, 'Create account');
}

test('check 1: new account', async (t) => {
  const page = await openPhone(t, await startApp(t));
  await createAccount(page, 'Passenger');

  await openTab(page, 'Favourites');
  await see(page, 'No favourites yet');
  await openTab(page, 'History');
  await see(page, 'No rides yet');

  await page.reload();
  await see(page, 'No rides yet');
});

test('a new driver lands on Driver Home, and cannot open a passenger’s screens', async (t) => {
  const page = await openPhone(t, await startApp(t));
  await createAccount(page, 'Taxi driver');
  await page.waitForURL('**/driver');

  for (const path of ['/search', '/saved-places']) {
    await page.goto(path);
    await page.waitForURL('**/driver');
  }
});

test('a failed sign-in says why and keeps what was typed', async (t) => {
  const server = await startApp(t);
  const { email } = await server.signUp({ language: 'es' });
  const page = await openPhone(t, server, { at: '/settings' });

  await field(page, 'Email').fill('not an address');
  await tap(page, 'Sign in');
  await see(page, 'Enter an email address like');
  await field(page, 'Email').fill(email);
  await passwordField(page).fill('not the password');
  await tap(page, 'Sign in');
  await see(page, 'The email or password is wrong.');
  assert.equal(await field(page, 'Email').inputValue(), email);

  await passwordField(page).fill(PASSWORD);
  await passwordField(page).press('Enter');
  await page.getByRole('tab', { name: 'Ajustes' }).waitFor();
});

test('a 401 returns to Welcome and leaves nothing of the user on the device', async (t) => {
  const { page, passenger } = await openPassenger(t, await startApp(t));
  await passenger.call('POST /favourites', { label: 'Secret spot', place: MALAGA_CENTRE });
  await page.reload();
  await button(page, 'Secret spot').waitFor();

  // With the app closed, so that it learns of it from a 401 and not from its socket.
  await page.goto('about:blank');
  await passenger.call('POST /auth/sign-out');
  await page.goto('/');

  await see(page, 'You’ve been signed out');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of ['Secret spot', passenger.token, passenger.email]) {
    assert.ok(!stored.includes(secret), `${secret} is still stored`);
  }
});

test('Settings saves the profile, changes the password and signs out', async (t) => {
  const server = await startApp(t);
  const { page, passenger } = await openPassenger(t, server, { at: '/settings' });

  await field(page, 'Phone').fill('call me');
  await tap(page, 'Save');
  await see(page, 'Enter a phone number');
  await field(page, 'Phone').fill('+34 600 000 000');
  await tap(page, 'Save');
  await see(page, 'Profile saved');
  assert.equal((await passenger.call('GET /me')).phone, '+34 600 000 000');

  const newPassword = 'churros on the promenade';
  await tap(page, 'Change password');
  await passwordField(page, 'Current password').fill('not the password');
  await passwordField(page, 'New password').fill(newPassword);
  await tap(page, 'Save');
  await see(page, 'That isn’t your current password.');
  await passwordField(page, 'Current password').fill(PASSWORD);
  await tap(page, 'Save');
  await see(page, 'Password changed');

  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/welcome');
  assert.equal(await page.getByText('You’ve been signed out').count(), 0);
  assert.equal((await passenger.send('GET /me')).status, 401);
  await server
    .client()
    .call('POST /auth/sign-in', { email: passenger.email, password: newPassword });
});

test('deleting the account is refused during a ride, with the reason', async (t) => {
  const { page, passenger } = await openPassenger(t, await startApp(t));
  const ride = await requestRide(passenger);
  await page.waitForURL('**/ride/*');
  await tap(page, 'Back');

  await openTab(page, 'Settings');
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await see(page, 'You have a ride under way. Finish or cancel it first.');

  await passenger.call(`POST /rides/${ride.id}/cancel`);
  await page.goto('/settings');
  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await page.waitForURL('**/welcome');
  assert.equal((await passenger.send('GET /me')).status, 401);
});
