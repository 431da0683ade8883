import { metresBetween } from '@taxi-request/common';

/** Whether a point lies within the radius of a landmark or a terminal. */
export const isAt = (point, site) => metresBetween(point, site) <= site.radiusMetres;

// A place that says it is an airport may be its mapped point, out on the airfield.
const AIRFIELD_METRES = 3000;

/** The official fixed fares between the trip's two ends, in either direction, newest first. */
export function fixedFaresOf(records, { pickup, destination }) {
  const joins = ({ terminals, site }, airportEnd, otherEnd) =>
    airportEnd.isAirport &&
    isAt(otherEnd, site) &&
    terminals.some((terminal) => metresBetween(airportEnd, terminal) <= AIRFIELD_METRES);

  return records.fixedFares.filter(
    (fare) => joins(fare, pickup, destination) || joins(fare, destination, pickup),
  );
}
