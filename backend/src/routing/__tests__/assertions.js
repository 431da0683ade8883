import assert from 'node:assert/strict';
import { metresApart } from './drawn-map.js';

export function assertNear(actual, expected, tolerance = 2) {
  const message = `${actual} is not within ${tolerance} of ${expected}`;
  assert.ok(Math.abs(actual - expected) <= tolerance, message);
}

export function assertBetween(actual, lowest, highest) {
  assert.ok(actual >= lowest && actual <= highest, `${actual} is not from ${lowest} to ${highest}`);
}

export function assertAt(point, expected) {
  assert.ok(metresApart(point, expected) < 2, `[${point}] is not at [${expected}]`);
}
