import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { startSession } from '@/state/session';

const ROUTES_DIR = path.join(__dirname, '../../app');

/** Mounts the whole app at a path, signed in as `user` if one is given. It uses Jest's fake timers. */
export function renderApp(initialUrl, { user } = {}) {
  if (user) startSession({ token: 'test-token', user });
  return renderRouter(ROUTES_DIR, { initialUrl });
}
