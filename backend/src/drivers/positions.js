import { HOUR_MS } from '@taxi-request/common';
import { sql } from 'kysely';
import { createWriteBatcher } from '../db/write-batcher.js';
import { NO_POSITION, driverOffline } from './driver-store.js';

// Ten thousand drivers then cost five commits a second rather than two thousand.
const GATHER_MS = 200;

/** Stores the positions of those drivers who are online or in a ride, and resolves to their ids. */
async function storePositions(db, positions, now) {
  const rows = positions.map(
    ({ userId, lat, lng }) =>
      sql`(${userId}, cast(${lat} as double precision), cast(${lng} as double precision))`,
  );
  const stored = await sql`
    with reported ("reporterId", lat, lng) as (values ${sql.join(rows)})
    update drivers set "lastLat" = lat, "lastLng" = lng, "lastSeenAt" = ${now}
    from reported
    where "userId" = "reporterId"
      and (online = 1 or exists (select 1 from rides where "driverId" = "userId" and "endedAt" is null))
    returning "userId"`.execute(db);
  return new Set(stored.rows.map(({ userId }) => userId));
}

export function createPositions({ db, clock, dispatch, rideViews }) {
  async function takeIn(reports) {
    const latest = [...new Map(reports.map((report) => [report.userId, report])).values()];
    const working = await storePositions(db, latest, clock.now());
    if (working.size > 0) {
      await rideViews.announcePositions([...working]);
      await dispatch.offerOpenRequestsNear(latest.filter(({ userId }) => working.has(userId)));
    }
    return working;
  }

  const write = createWriteBatcher(takeIn, (flush) => setTimeout(flush, GATHER_MS));

  return {
    async report(caller, { lat, lng }) {
      const working = await write({ userId: caller.id, lat, lng });
      if (!working.has(caller.id)) throw driverOffline();
    },

    forgetOld: () =>
      db
        .updateTable('drivers')
        .set(NO_POSITION)
        .where('lastSeenAt', '<', clock.now() - HOUR_MS)
        .execute(),
  };
}
