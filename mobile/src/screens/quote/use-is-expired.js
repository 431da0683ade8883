import { useEffect, useState } from 'react';

/** A price holds until its quote runs out or the tariff changes, whichever is first. */
function lifetimeMs({ createdAt, expiresAt, nextTariff }) {
  const end = Math.min(Date.parse(expiresAt), Date.parse(nextTariff?.startsAt ?? expiresAt));
  return end - Date.parse(createdAt);
}

/** Counts from when the quote arrived, so that a phone whose clock is wrong still gets it right. */
export function useIsExpired({ data: quote, dataUpdatedAt, isPlaceholderData }) {
  const [expiredQuote, setExpiredQuote] = useState(null);
  useEffect(() => {
    if (!quote || isPlaceholderData) return undefined;
    const remainingMs = dataUpdatedAt + lifetimeMs(quote) - Date.now();
    const timer = setTimeout(() => setExpiredQuote(quote), remainingMs);
    return () => clearTimeout(timer);
  }, [quote, dataUpdatedAt, isPlaceholderData]);
  return Boolean(quote) && quote === expiredQuote;
}
