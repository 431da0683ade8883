import { DURATIONS, MINUTE_MS, RIDE_TRANSITIONS } from '@taxi-request/common';
import { moveRide } from './ride-store.js';

/** How long a ride may stay in each status before it counts as abandoned, from its quoted minutes. */
const PATIENCE_MS = {
  searching: () => DURATIONS.requestOpenMs,
  arriving: () => 60 * MINUTE_MS,
  arrived: () => 60 * MINUTE_MS,
  in_progress: (durationMin) => (2 * durationMin + 90) * MINUTE_MS,
};

/** When a ride that enters `status` now is due to be ended, or null for a final status. */
export const dueAfter = (status, now, durationMin) =>
  status in PATIENCE_MS ? now + PATIENCE_MS[status](durationMin) : null;

/** Ends a ride as the transition table lets the system. Resolves to undefined if somebody moved it first. */
export function endBySystem(trx, ride, { now, reason, early }) {
  const { to } = RIDE_TRANSITIONS.find(
    (move) => move.by === 'system' && move.from.includes(ride.status),
  );
  const cancelReason = to === 'cancelled_driver' ? reason : null;
  return moveRide(trx, {
    id: ride.id,
    to,
    by: 'system',
    now,
    early,
    columns: { dueAt: null, cancelReason },
  });
}
