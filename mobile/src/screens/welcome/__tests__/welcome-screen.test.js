import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { api } from '@/api/client';
import { startSession, useSession } from '@/state/session';
import { fakeApi, refusal } from '@/testing/fake-api';
import { aUser } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';
import { press } from '@/testing/user-actions';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const unauthorized = () => Promise.reject(refusal('unauthorized'));

test('a new account is made in the chosen language, and its token is stored', async () => {
  const user = aUser({ language: 'de' });
  const { sent } = fakeApi({
    'POST /auth/sign-in': { token: 'new-token', user },
  });
  renderApp('/');

  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  await press('Neu hier? Konto erstellen');
  type('Name', 'Fahrgast');
  type('E-Mail-Adresse', user.email);
  type('Passwort', 'short');
  await press('Konto erstellen');
  await screen.findByText('Mindestens 8 Zeichen sind nötig.');
  type('Passwort', 'long enough now');
  await press('Konto erstellen');

  expect(await screen.findByText('Wohin geht’s?')).toBeOnTheScreen();
  expect(sent('POST /auth/sign-in')).toEqual([
    {
      email: user.email,
      password: 'long enough now',
      displayName: 'Fahrgast',
      role: 'passenger',
      language: 'de',
    },
  ]);
  expect(await AsyncStorage.getItem('session')).toContain('new-token');
});

test('signing in sends nothing that would make an account', async () => {
  const { sent } = fakeApi({
    'POST /auth/sign-in': () => Promise.reject(refusal('invalid_credentials')),
  });
  renderApp('/');
  await screen.findByLabelText('Email');

  type('Email', 'typo@example.com');
  type('Password', 'some password');
  await press('Sign in');

  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
  expect(sent('POST /auth/sign-in')).toEqual([
    { email: 'typo@example.com', password: 'some password' },
  ]);
});

test('a 401 returns to Welcome', async () => {
  fakeApi({ 'GET /favourites': unauthorized });
  const app = renderApp('/saved-places', { user: aUser() });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/welcome');
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  startSession({ token: 'earlier', user: aUser() });
  fakeApi({
    'GET /me': () => {
      startSession({ token: 'later', user: aUser() });
      return unauthorized();
    },
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(useSession.getState().token).toBe('later');
});
