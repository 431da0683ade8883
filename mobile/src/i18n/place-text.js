/** What to call a place in one line. */
export const placeName = (t, place) => place.label || place.address || t('common.pointOnMap');

/** The line under a place's name, which tells namesakes apart: its kind, then its address or town. */
export function placeDetail(t, place) {
  const where = [place.address, place.town].find((text) => text && text !== placeName(t, place));
  return [t(`places.kinds.${place.kind ?? 'pin'}`), where].filter(Boolean).join(' · ');
}

/** A place's name and address in one line. */
export const placeInFull = (t, place) =>
  [...new Set([placeName(t, place), place.address])].filter(Boolean).join(' · ');
