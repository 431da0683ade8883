const EARTH_RADIUS_METRES = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Great-circle metres. Takes bare numbers, so that hot loops allocate nothing. */
export function haversineMetres(lat1, lng1, lat2, lng2) {
  const north = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lng2 - lng1) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(north * north + shrink * east * east));
}

/** Great-circle metres between two `{ lat, lng }` points. */
export const metresBetween = (a, b) => haversineMetres(a.lat, a.lng, b.lat, b.lng);

/** The length of one degree of longitude at a latitude. */
export const metresPerDegreeLng = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** `{ south, west, north, east }` of the box that holds a circle. */
export function boxAround({ lat, lng }, metres) {
  const halfHeight = metres / METRES_PER_DEGREE;
  const halfWidth = metres / metresPerDegreeLng(lat);
  return {
    south: lat - halfHeight,
    west: lng - halfWidth,
    north: lat + halfHeight,
    east: lng + halfWidth,
  };
}
