import { ACCESS } from './access.js';

const roadClass = (rank, countryKmh, townKmh, access = ACCESS.public) => ({
  rank,
  countryKmh,
  townKmh,
  access,
});

/**
 * The `highway` values that a taxi drives on. `rank` says who gives way to whom. The speeds are
 * what moving traffic does on a straight stretch, in open country and in a built-up area.
 */
export const ROAD_CLASSES = {
  motorway: roadClass(7, 108, 80),
  trunk: roadClass(6, 85, 55),
  primary: roadClass(5, 75, 42),
  secondary: roadClass(4, 65, 38),
  tertiary: roadClass(3, 52, 33),
  unclassified: roadClass(2, 40, 27),
  road: roadClass(2, 35, 25),
  residential: roadClass(1, 30, 25),
  living_street: roadClass(0, 15, 15),
  service: roadClass(0, 20, 17, ACCESS.service),
  track: roadClass(0, 15, 12, ACCESS.track),
  // These are closed unless their tags let taxis in.
  busway: roadClass(2, 40, 30, ACCESS.closed),
  pedestrian: roadClass(0, 10, 10, ACCESS.closed),
};

export const MAIN_ROAD_RANK = ROAD_CLASSES.tertiary.rank;
