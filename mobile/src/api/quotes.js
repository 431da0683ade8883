import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/**
 * The quote for `{ pickup, destination, passengers, at? }`. Each request is a query of its own, so
 * a late answer never replaces a newer one. While only the passengers or the time change, the
 * previous quote stays as a placeholder.
 */
export function useQuote(request) {
  const ends = JSON.stringify([request.pickup, request.destination]);
  return useQuery({
    queryKey: ['quote', ends, request.passengers, request.at],
    queryFn: ({ signal }) => api.post('/quotes', request, { signal }),
    placeholderData: (previous, query) => (query?.queryKey[1] === ends ? previous : undefined),
    staleTime: Infinity,
    gcTime: 0,
  });
}
