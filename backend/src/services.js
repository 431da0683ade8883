import { createAccounts } from './accounts/accounts.js';
import { createPasswordThrottle } from './accounts/password-throttle.js';
import { createSessions } from './accounts/sessions.js';
import { createChat } from './chat/chat.js';
import { createDrivers } from './drivers/drivers.js';
import { createPositions } from './drivers/positions.js';
import { createFavourites } from './favourites/favourites.js';
import { createQuotes } from './quotes/quotes.js';
import { createRateLimits } from './rate-limits.js';
import { openReference } from './reference/index.js';
import { createDispatch } from './rides/dispatch.js';
import { createOffers } from './rides/offers.js';
import { createRideViews } from './rides/ride-views.js';
import { createRides } from './rides/rides.js';

/** Each part may use the ones above it. */
const PARTS = {
  rateLimits: ({ rates }) => createRateLimits(rates),
  reference: openReference,
  sessions: createSessions,
  passwordThrottle: createPasswordThrottle,
  accounts: createAccounts,
  favourites: createFavourites,
  quotes: createQuotes,
  rideViews: createRideViews,
  offers: createOffers,
  dispatch: createDispatch,
  drivers: createDrivers,
  positions: createPositions,
  rides: createRides,
  chat: createChat,
};

/** Builds the backend's parts on `{ settings, db, map, clock, live, log, rates? }`, and returns all together. */
export async function createServices(foundations) {
  const services = { ...foundations };
  for (const [name, create] of Object.entries(PARTS)) services[name] = await create(services);
  return services;
}
