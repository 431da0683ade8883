import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { clearTrip } from '@/state/trip-draft';
import { sendRequest } from './send-request';

export function openRide(ride) {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/ride/${ride.id}`);
}

/** The Send button's state: `{ send, dismiss, isSending, error, fareChange }`. */
export function useSendRequest({ query, isExpired, draft }) {
  const [attempted] = useState(() => new Set());
  const wasSent = useRef(false);

  const { mutate, reset, isPending, error, data } = useMutation({
    mutationFn: () =>
      sendRequest({
        shown: query.data,
        isStale: isExpired || query.isPlaceholderData,
        requote: async () =>
          (await query.refetch({ throwOnError: true, cancelRefetch: false })).data,
        details: { passengers: draft.passengers, note: draft.note || null },
        attempted,
      }),
    onSuccess({ ride }) {
      if (!ride) return;
      wasSent.current = true;
      openRide(ride);
    },
  });

  // A failure belongs to the trip that was tried, and its Retry must not send another.
  useEffect(() => reset(), [reset, draft]);

  // Not sooner, or the screen would go blank while it slides away.
  useEffect(
    () => () => {
      if (wasSent.current) clearTrip();
    },
    [],
  );

  return {
    send: mutate,
    dismiss: reset,
    isSending: isPending || Boolean(data?.ride),
    error,
    fareChange: data?.fareChange,
  };
}
