import { DURATIONS } from '@taxi-request/common';
import { useEffect, useState } from 'react';

/** The ride, without its taxi's position and ETA once the driver's phone has gone silent. */
export function useFreshPosition(ride) {
  const { driverPosition } = ride;
  const [stalePosition, setStalePosition] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setStalePosition(driverPosition), DURATIONS.positionFreshMs);
    return () => clearTimeout(timer);
  }, [driverPosition]);
  return driverPosition === stalePosition ? { ...ride, driverPosition: null } : ride;
}
