import { test } from 'node:test';
import { requestRide } from '../backend/src/testing/trips.js';
import { SMALL_PHONE, startApp } from './support/app.js';
import { assertAccessible, assertNoTextRunsOff, field, openTab, see, tap } from './support/page.js';
import { openAs, openAsDriver, onlineSwitch } from './support/rides.js';

const HARDEST = { language: 'de', viewport: SMALL_PHONE, textScale: 2 };

async function assertUsable(page, words) {
  await see(page, words);
  await assertAccessible(page);
  await assertNoTextRunsOff(page);
}

test('a ride’s screens pass axe, and hold German at 200% text on a small phone', async (t) => {
  const server = await startApp(t);
  const passenger = await server.signUp({ language: 'de', phone: '+49 151 2345678' });
  const driver = await server.signUp({ language: 'de', role: 'driver' });
  const passengerPage = await openAs(t, server, passenger, HARDEST);
  const driverPage = await openAsDriver(t, server, driver, { ...HARDEST, at: '/driver/profile' });
  await assertUsable(driverPage, 'Zahlungsarten');

  await openTab(driverPage, 'Anfragen');
  await onlineSwitch(driverPage).click();
  const ride = await requestRide(passenger, { note: 'Zwei Koffer' });
  await assertUsable(passengerPage, 'An 1 Fahrer in der Nähe gesendet');
  await assertUsable(driverPage, 'Annehmen');

  await tap(driverPage, 'Annehmen');
  await assertUsable(passengerPage, 'Ihr Taxi ist unterwegs');
  await assertUsable(driverPage, 'Fahren Sie zum Abholort');

  await tap(passengerPage, 'Nachricht');
  await field(passengerPage, 'Nachricht').fill('Wir stehen am Ausgang');
  await tap(passengerPage, 'Senden');
  await assertUsable(passengerPage, /^Gesendet$/);

  await passenger.call(`POST /rides/${ride.id}/cancel`);
  await assertUsable(driverPage, 'Der Fahrgast hat storniert');
  await tap(driverPage, 'Fertig');
  await openTab(driverPage, 'Verlauf');
  await assertUsable(driverPage, 'Storniert');
});
