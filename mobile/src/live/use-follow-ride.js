import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { selectCurrentRide, useRides } from '@/state/rides';

/** Brings the current ride to the front when the app finds one, and whenever its status changes. */
export function useFollowRide() {
  const pathname = usePathname();
  const id = useRides((rides) => rides.currentId);
  const status = useRides((rides) => selectCurrentRide(rides)?.status);

  const show = useEffectEvent(() => {
    const isShown = pathname === `/ride/${id}` || pathname === `/chat/${id}`;
    // Send opens the request that it has made.
    const isBeingSent = pathname === '/quote' && status === 'searching';
    if (isShown || isBeingSent) return;
    if (pathname.startsWith('/ride/')) router.replace(`/ride/${id}`);
    else router.push(`/ride/${id}`);
  });

  useEffect(() => {
    if (id) show();
  }, [id, status]);
}
