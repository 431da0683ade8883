import { useQuery } from '@tanstack/react-query';
import { useLanguage } from '@/state/session';
import { api } from './client';

/**
 * Places for a text, best first; `near` is only a bias. Each text is a query of its own, so a slow
 * answer can never replace a newer one. `options` are useQuery's, and may set another `language`.
 */
export function usePlaceSearch(text, near, { language: fixedLanguage, ...options }) {
  const usersLanguage = useLanguage();
  const language = fixedLanguage ?? usersLanguage;
  const params = { q: text, lat: near?.lat, lng: near?.lng };
  return useQuery({
    queryKey: ['places', language, params],
    queryFn: ({ signal }) =>
      api.get('/places', { params, signal, headers: { 'Accept-Language': language } }),
    meta: { text },
    staleTime: Infinity,
    ...options,
  });
}

/** A bare point with its name, once that is known. Anything else is returned as it is. */
export function useNamedPlace(place) {
  const isBare = Boolean(place) && place.address === undefined;
  const params = { lat: place?.lat, lng: place?.lng };
  const { data } = useQuery({
    queryKey: ['place-at', useLanguage(), params],
    queryFn: ({ signal }) => api.get('/places/reverse', { params, signal }),
    enabled: isBare,
    staleTime: Infinity,
  });
  return (isBare && data) || place;
}
