/** What to call a place in one line. */
export const placeName = (t, place) => place.label || place.address || t('common.pointOnMap');
