import assert from 'node:assert/strict';
import { metresBetween } from '@taxi-request/common';

export function assertNear(place, point, metres) {
  const distance = Math.round(metresBetween(place, point));
  assert.ok(distance <= metres, `${place.label} is ${distance} m off, not within ${metres} m`);
}

/** Types a query key by key: once a wanted place is in the top five, one must stay there. */
export function assertSteadyWhileTyping(search, query, isWanted) {
  const isShownAfter = Array.from(query, (_, at) =>
    search(query.slice(0, at + 1))
      .slice(0, 5)
      .some(isWanted),
  );
  const appearsAt = isShownAfter.indexOf(true);
  const leavesAt = isShownAfter.indexOf(false, appearsAt);
  assert.notEqual(appearsAt, -1, 'it never appears');
  assert.equal(leavesAt, -1, `it is gone after "${query.slice(0, leavesAt + 1)}"`);
}
