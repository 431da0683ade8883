const KMH_PER_MPH = 1.609;

// Spain's general limits for cars since May 2021.
const MOTORWAY_KMH = 120;
const RURAL_KMH = 90;
const URBAN_MOTORWAY_KMH = 80;
const URBAN_MULTI_LANE_KMH = 50;
const URBAN_SINGLE_LANE_KMH = 30;
const SHARED_SURFACE_KMH = 20;

const NAMED_LIMITS = new Map([
  ['ES:motorway', MOTORWAY_KMH],
  ['ES:trunk', RURAL_KMH],
  ['ES:rural', RURAL_KMH],
  ['ES:urban_motorway', URBAN_MOTORWAY_KMH],
  ['ES:zone30', 30],
  ['ES:zone:30', 30],
  ['ES:30', 30],
  ['ES:zone20', 20],
  ['ES:zone:20', 20],
  ['ES:20', 20],
  ['ES:living_street', SHARED_SURFACE_KMH],
  ['walk', 7],
]);
const SINGLE_LANE_CLASSES = ['residential', 'unclassified', 'service'];
const LOWEST_CREDIBLE_KMH = 5;

function urbanLimit(tags, isOneWay) {
  const lanesEachWay = Number.parseInt(tags.lanes) / (isOneWay ? 1 : 2);
  const isSingleLane = lanesEachWay
    ? lanesEachWay <= 1
    : SINGLE_LANE_CLASSES.includes(tags.highway);
  return isSingleLane ? URBAN_SINGLE_LANE_KMH : URBAN_MULTI_LANE_KMH;
}

function parseLimit(value, tags, isOneWay) {
  if (value === undefined) return undefined;
  if (value === 'ES:urban') return urbanLimit(tags, isOneWay);
  const kmh = Number.parseFloat(value) * (value.endsWith('mph') ? KMH_PER_MPH : 1);
  return kmh >= LOWEST_CREDIBLE_KMH ? Math.min(kmh, MOTORWAY_KMH) : NAMED_LIMITS.get(value);
}

/** The limit in km/h that a way's tags give or imply going 'forward' or 'backward', else null. */
export function speedLimit(tags, direction, isOneWay) {
  const parse = (key) => parseLimit(tags[key], tags, isOneWay);
  return (
    parse(`maxspeed:${direction}`) ??
    parse('maxspeed') ??
    parse('maxspeed:type') ??
    parse('source:maxspeed') ??
    parse('zone:maxspeed') ??
    null
  );
}
