import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@taxi-request/common';
import { deliverNotices } from './operator/notices.js';

/** Work that time alone makes due. What is due lives in the database, so any number of processes may run these. */
const CHORES = [
  { everyMs: 200, run: deliverNotices },
  { everyMs: SECOND_MS, run: ({ rides }) => rides.endAllOverdue() },
  { everyMs: SECOND_MS, run: ({ quotes }) => quotes.purgeUnsent() },
  { everyMs: 5 * SECOND_MS, run: ({ offers }) => offers.purgeOld() },
  { everyMs: MINUTE_MS, run: ({ sessions }) => sessions.endExpired() },
  { everyMs: MINUTE_MS, run: ({ passwordThrottle }) => passwordThrottle.forgetOld() },
  { everyMs: MINUTE_MS, run: ({ positions }) => positions.forgetOld() },
];

export async function doChoresOnce(services) {
  for (const { run } of CHORES) await run(services);
}

/** Repeats each chore until the returned function is called, which resolves once none is running. */
export function startHousekeeping(services) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat({ everyMs, run }) {
    while (!signal.aborted) {
      await run(services).catch((err) => services.log.error({ err }, 'A chore failed'));
      await delay(everyMs, undefined, { signal }).catch(() => {});
    }
  }

  const running = Promise.all(CHORES.map(repeat));
  return () => {
    stopping.abort();
    return running;
  };
}
