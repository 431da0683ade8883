import { SECOND_MS } from '@taxi-request/common';
import { createUserStore } from './user-store';

const CLOSED_NOTICE_MS = 15 * SECOND_MS;

/**
 * A driver's requests in order of arrival, so that a new one never moves a button under a thumb.
 * `closed` maps a ride's id to why it is over for this driver, which a late reply cannot undo.
 */
export const useOffers = createUserStore({ offers: [], closed: {} });

const removeWhere = (isGone) =>
  useOffers.setState(({ offers }) => ({ offers: offers.filter((offer) => !isGone(offer)) }));

const removeOffer = (rideId) => removeWhere((offer) => offer.rideId === rideId);

const markClosed = (rideId, reason) =>
  useOffers.setState(({ closed }) => ({ closed: { [rideId]: reason, ...closed } }));

export function addOffer(offer) {
  const { offers, closed } = useOffers.getState();
  if (closed[offer.rideId] || offers.some(({ rideId }) => rideId === offer.rideId)) return;
  useOffers.setState({ offers: [...offers, offer] });
}

/** Leaves the offer on show for a moment, with the `reason`: taken, cancelled or expired. */
export function closeOffer({ rideId, reason }) {
  markClosed(rideId, reason);
  setTimeout(() => removeOffer(rideId), CLOSED_NOTICE_MS);
}

/** Takes away an offer that this driver has accepted or dismissed. */
export function settleOffer(rideId) {
  markClosed(rideId, 'settled');
  removeOffer(rideId);
}

/** Takes in the server's list. It says nothing of offers that came after `shownWhenAsked`. */
export function reconcileOffers(open, shownWhenAsked) {
  const { closed } = useOffers.getState();
  const stays = new Set([...open.map(({ rideId }) => rideId), ...Object.keys(closed)]);
  removeWhere((offer) => shownWhenAsked.includes(offer) && !stays.has(offer.rideId));
  open.forEach(addOffer);
}
