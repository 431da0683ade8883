import { METRES_PER_DEGREE, metresPerDegreeLng } from '@taxi-request/common';

/** Roads are kept at the polyline's precision: whole 1e-5 degrees, about a metre. */
export const E5 = 1e5;
export const METRES_PER_LAT_E5 = METRES_PER_DEGREE / E5;
export const metresPerLngE5 = (latE5) => metresPerDegreeLng(latE5 / E5) / E5;
