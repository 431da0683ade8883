const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** What to call a place in one line. */
export const placeName = (t, place) => place.label || place.address || t('common.pointOnMap');

/** Where a place is, without repeating its name. May be empty. */
export function placeWhereabouts({ label, address, town, isAirport }) {
  if (!label || !address || address === label) return '';
  // An airport's address is its Spanish name, then its town.
  if (isAirport && town) return town;
  return address.startsWith(`${label}, `) ? address.slice(label.length + 2) : address;
}

/** The line under a place's name, which tells namesakes apart. */
export const placeDetail = (t, place) =>
  dotted(t(`places.kinds.${place.kind ?? 'pin'}`), placeWhereabouts(place));

export const placeInFull = (t, place) => dotted(placeName(t, place), placeWhereabouts(place));
