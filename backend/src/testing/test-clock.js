/** A Thursday, noon in Málaga: the day tariff holds in every zone. */
const WORKING_DAY_NOON = '2027-01-14T11:00:00Z';

/** A clock that moves only when told. */
export function createTestClock(start = WORKING_DAY_NOON) {
  let now = Date.parse(start);
  return {
    now: () => now,
    set: (isoText) => void (now = Date.parse(isoText)),
    advance: (ms) => void (now += ms),
  };
}
