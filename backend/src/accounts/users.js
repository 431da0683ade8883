import { toIso } from '../clock.js';
import { Refusal } from '../refusal.js';

export const signedOut = () => new Refusal('unauthorized', 'Sign in to continue.');

export const presentUser = ({ id, email, role, displayName, phone, language, createdAt }) => ({
  id,
  email,
  role,
  displayName,
  phone,
  language,
  createdAt: toIso(createdAt),
});

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const getUser = (db, id) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(signedOut);

/** With no changes it still writes, and so locks, the row. */
export const updateUser = (db, id, changes) =>
  db
    .updateTable('users')
    .set({ deletedAt: null, ...changes })
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);

/** Runs `work(trx, user)` in a transaction that holds the user's row, so that it cannot race their deletion. */
export const withUserLocked = (db, id, work) =>
  db.transaction().execute(async (trx) => work(trx, await updateUser(trx, id, {})));
