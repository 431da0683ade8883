import { api } from '@/api/client';

const NEEDS_NEW_QUOTE = ['quote_expired', 'quote_outdated'];

const isSameFare = (a, b) => a.fareLow === b.fareLow && a.fareHigh === b.fareHigh;
const findActiveRide = async () => (await api.get('/rides/active')).ride;

/**
 * Sends a request at the fare that the passenger is looking at, or not at all. Gives `{ ride }`, or
 * `{ fareChange: { before, after } }` when a new quote has another fare.
 * `attempted` holds the ids of the quotes sent so far, and is added to.
 */
export async function sendRequest({ shown, isStale, requote, details, attempted }) {
  // An earlier attempt may have arrived, and only its answer been lost.
  if (attempted.size > 0) {
    const ride = await findActiveRide();
    if (attempted.has(ride?.quoteId)) return { ride };
  }

  const send = async (quote) => {
    attempted.add(quote.id);
    try {
      return { ride: await api.post('/rides', { quoteId: quote.id, ...details }) };
    } catch (error) {
      if (error.code === 'active_ride') error.activeRide = await findActiveRide();
      throw error;
    }
  };

  if (!isStale) {
    try {
      return await send(shown);
    } catch (error) {
      if (!NEEDS_NEW_QUOTE.includes(error.code)) throw error;
    }
  }
  const fresh = await requote();
  return isSameFare(shown, fresh) ? send(fresh) : { fareChange: { before: shown, after: fresh } };
}
