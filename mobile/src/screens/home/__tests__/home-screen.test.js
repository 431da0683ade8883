import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { useConnection } from '@/state/connection';
import { fakeApi } from '@/testing/fake-api';
import { placeDevice } from '@/testing/fake-location';
import { AIRPORT, HOTEL, aFavourite, aQuote, aUser } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';
import { passTime, press } from '@/testing/user-actions';

const findButton = (name) => screen.findByRole('button', { name });

function openHome() {
  const backend = fakeApi({
    'GET /places/reverse': AIRPORT,
    'GET /places': [HOTEL],
    'GET /favourites': [aFavourite()],
    'POST /quotes': aQuote(),
  });
  renderApp('/', { user: aUser() });
  return backend;
}

test('the device’s position is the pickup, and a chip fills the destination', async () => {
  placeDevice(AIRPORT);
  openHome();
  await findButton('Pickup: Málaga Airport');

  await press('Our hotel');

  expect(await findButton('Destination: Hotel del Puerto')).toBeOnTheScreen();
});

test('a burst of typing is one search, and its result leads to the quote', async () => {
  placeDevice(AIRPORT);
  const { sent } = openHome();
  await findButton('Pickup: Málaga Airport');
  await press(/^Destination:/);

  const input = await screen.findByLabelText('Search for a place');
  for (const text of ['z', 'zo', 'zoo']) fireEvent.changeText(input, text);
  fireEvent.press(await screen.findByText('Hotel · Paseo del Parque 1, Málaga'));

  expect(await screen.findByText('€18.00 – €20.50')).toBeOnTheScreen();
  expect(sent('GET /places')).toHaveLength(1);
  expect(sent('POST /quotes')).toEqual([
    { pickup: { lat: AIRPORT.lat, lng: AIRPORT.lng }, destination: HOTEL, passengers: 1 },
  ]);
});

test('with location denied, Home says so and offers the settings', async () => {
  openHome();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await findButton('Pickup: Choose a pickup point')).toBeOnTheScreen();
});

test('a position that comes late does not hold Home up, nor replace a chosen pickup', async () => {
  placeDevice(HOTEL);
  let deliverPosition;
  Location.getCurrentPositionAsync.mockReturnValueOnce(
    new Promise((resolve) => (deliverPosition = resolve)),
  );
  openHome();

  await press('Pickup: Finding your location…');
  await press(/^Our hotel/);
  await findButton('Pickup: Hotel del Puerto');
  await act(async () =>
    deliverPosition({ coords: { latitude: AIRPORT.lat, longitude: AIRPORT.lng } }),
  );
  await passTime(100);

  expect(await findButton('Pickup: Hotel del Puerto')).toBeOnTheScreen();
});

test('offline, search has the favourites and a banner', async () => {
  openHome();
  await findButton('Our hotel');
  act(() => useConnection.setState({ offline: true }));

  await press(/^Destination:/);

  expect(await screen.findByText(/only your favourites are shown/)).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Our hotel')).toBeOnTheScreen();
  expect(screen.queryByText('Airports')).toBeNull();
});
