import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';

// `shapes` holds every segment's points, in whole 1e-5 degrees: { pointStart, latE5, lngE5 }.

export const E5 = 1e5;
export const METRES_PER_LAT_E5 = METRES_PER_DEGREE / E5;
export const metresPerLngE5 = (latE5) => metresPerDegreeLng(latE5 / E5) / E5;

export const firstPointOf = (shapes, segment) => shapes.pointStart[segment];
export const lastPointOf = (shapes, segment) => shapes.pointStart[segment + 1] - 1;
export const positionOf = ({ latE5, lngE5 }, point) => ({
  lat: latE5[point] / E5,
  lng: lngE5[point] / E5,
});

/** The length of the line from one point of a segment to a later one. */
export function metresAlong({ latE5, lngE5 }, first, last) {
  const eastScale = metresPerLngE5(latE5[first]);
  let metres = 0;
  for (let point = first; point < last; point++) {
    const north = (latE5[point + 1] - latE5[point]) * METRES_PER_LAT_E5;
    const east = (lngE5[point + 1] - lngE5[point]) * eastScale;
    metres += Math.sqrt(north * north + east * east);
  }
  return metres;
}

// Over shorter steps, the rounding of the points would look like bends.
const BEND_STEP_METRES = 15;

/** How far a segment bends in all, left and right added up. */
export function radiansTurned(shapes, segment) {
  const { latE5, lngE5 } = shapes;
  let from = firstPointOf(shapes, segment);
  const eastScale = metresPerLngE5(latE5[from]);
  let radians = 0;
  let heading;
  for (let to = from + 1; to <= lastPointOf(shapes, segment); to++) {
    const north = (latE5[to] - latE5[from]) * METRES_PER_LAT_E5;
    const east = (lngE5[to] - lngE5[from]) * eastScale;
    if (north * north + east * east < BEND_STEP_METRES ** 2) continue;
    const nextHeading = Math.atan2(east, north);
    const change = Math.abs(nextHeading - (heading ?? nextHeading));
    radians += Math.min(change, 2 * Math.PI - change);
    heading = nextHeading;
    from = to;
  }
  return radians;
}
