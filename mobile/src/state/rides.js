import { isActive } from '@taxi-request/common';
import { useSession } from './session';
import { createUserStore } from './user-store';

/** The newest known copy of each ride. `currentId` is the active ride, or the last one that was. */
export const useRides = createUserStore({ byId: {}, currentId: null });

export const selectCurrentRide = ({ byId, currentId }) => byId[currentId];

export function selectActiveRide(rides) {
  const ride = selectCurrentRide(rides);
  return ride && isActive(ride.status) ? ride : undefined;
}

export const useActiveRide = () => useRides(selectActiveRide);

// The taxi's position and the chat's state change within a version, so the clock breaks a tie.
const isOlder = (ride, known) =>
  ride.version === known.version
    ? ride.serverTime < known.serverTime
    : ride.version < known.version;

const isOwn = (ride) => [ride.passengerId, ride.driverId].includes(useSession.getState().user?.id);

/** Keeps a ride from any reply or event, unless it comes late: after a newer copy, or a sign-out. */
export function storeRide(ride) {
  const { byId, currentId } = useRides.getState();
  const known = byId[ride.id];
  if (!isOwn(ride) || (known && isOlder(ride, known))) return;
  const clockOffsetMs = Date.parse(ride.serverTime) - Date.now();
  useRides.setState({
    byId: { ...byId, [ride.id]: { ...ride, clockOffsetMs } },
    currentId: isActive(ride.status) ? ride.id : currentId,
  });
}

/** Moves the active ride's taxi. A driver's own report needs no `rideId`. */
export function storeTaxiPosition({ rideId, ...driverPosition }) {
  const rides = useRides.getState();
  const ride = selectActiveRide(rides);
  if (!ride || (rideId && rideId !== ride.id)) return;
  useRides.setState({ byId: { ...rides.byId, [ride.id]: { ...ride, driverPosition } } });
}
