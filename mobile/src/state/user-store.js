import { create } from 'zustand';
import { useSession } from './session';

/** A store of one user's data: it is emptied whenever somebody signs in or out. */
export function createUserStore(initialState) {
  const store = create(() => initialState);
  useSession.subscribe((session, before) => {
    if (session.token !== before.token) store.setState(initialState, true);
  });
  return store;
}
