export { parseInstant, toLocalTime } from './local-time.js';
export { priceTrip } from './price-trip.js';
