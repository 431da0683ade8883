import { ACCESS } from './access.js';

/** No road within this distance of an end means that the map has no data there. */
export const MAX_SNAP_METRES = 3000;

/** Nearer than this, the passenger walks to the taxi; farther, the taxi drives an estimated leg. */
export const WALKING_METRES = 100;

/** How much nearer than a street a road must be for a taxi to stop on it instead. */
export function stoppingHandicapMetres(profile) {
  const access = Math.min(...profile.access);
  const isFastRoad = profile.isMotorRoad || (profile.isLink && profile.className === 'trunk');
  return Math.max(
    profile.isTunnel ? 300 : 0,
    isFastRoad ? (profile.isLink ? 100 : 200) : 0,
    profile.isBridge ? 20 : 0,
    access === ACCESS.track ? 30 : 0,
    access === ACCESS.private ? 20 : 0,
  );
}
