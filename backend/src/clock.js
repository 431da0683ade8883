export const systemClock = { now: () => Date.now() };

/** Epoch milliseconds as ISO 8601; null stays null. */
export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());

/** A journey time as people are told it: whole minutes, and never zero. */
export const toMinutes = (seconds) => Math.max(1, Math.round(seconds / 60));
