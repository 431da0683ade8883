/** Client to server. Each takes an acknowledgement, called with `{ result }` or `{ error: { code, message } }`. */
export const CLIENT_EVENTS = {
  chatSend: 'chat.send',
  chatRead: 'chat.read',
  driverPosition: 'driver.position',
};

/** Server to client. */
export const SERVER_EVENTS = {
  /** `{ rideId, status, driver?, ride }`, with `ride` as this user gets it from `GET /rides/:id`. */
  rideStatus: 'ride.status',
  /** An offer, as in `GET /offers`. */
  offerNew: 'offer.new',
  /** `{ rideId, reason }`, where the reason is `taken`, `cancelled` or `expired`. */
  offerTaken: 'offer.taken',
  /** A message, to both sides. */
  chatMessage: 'chat.message',
  /** `{ rideId, readerId, readAt }`: the reader has seen every message sent to them so far. */
  chatRead: 'chat.read',
  /** `{ rideId, lat, lng, etaMin }`, to the ride's passenger only. */
  driverPosition: 'driver.position',
  /** The driver's own profile, after the operator changed it. */
  driverProfile: 'driver.profile',
};
