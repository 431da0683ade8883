import {
  activeRideSchema,
  cancellationSchema,
  historyQuerySchema,
  idParamsSchema,
  offerSchema,
  rideRequestSchema,
  rideSchema,
  statusChangeSchema,
} from '@taxi-request/common';
import { z } from 'zod';
import { route } from '../http/route.js';

const oneRide = { params: idParamsSchema, returns: rideSchema };

export const rideRoutes = ({ rides, offers, rateLimits }) => [
  route('POST /rides', {
    summary: 'Send a quote as a request to nearby drivers',
    access: 'passenger',
    body: rideRequestSchema,
    returns: rideSchema,
    async handle({ caller, body }) {
      await rateLimits.spend('rides', caller.id);
      return rides.request(caller, body);
    },
  }),
  route('GET /rides', {
    summary: 'A page of history, newest first; a short page is the last',
    querystring: historyQuerySchema,
    returns: z.array(rideSchema),
    handle: ({ caller, query }) => rides.history(caller, query),
  }),
  route('GET /rides/active', {
    summary: 'The ride that has not ended, if there is one',
    returns: activeRideSchema,
    handle: async ({ caller }) => ({ ride: await rides.findActive(caller) }),
  }),
  route('GET /rides/:id', {
    summary: 'One ride',
    ...oneRide,
    handle: ({ caller, params }) => rides.get(caller, params.id),
  }),
  route('POST /rides/:id/cancel', {
    summary: 'Cancel a ride; a driver gives the reason',
    ...oneRide,
    body: cancellationSchema,
    handle: ({ caller, params, body }) => rides.cancel(caller, params.id, body?.reason),
  }),
  route('POST /rides/:id/accept', {
    summary: 'Accept an offer; the first driver wins',
    access: 'driver',
    ...oneRide,
    handle: ({ caller, params }) => rides.accept(caller, params.id),
  }),
  route('POST /rides/:id/status', {
    summary: 'Move a trip to its next step',
    access: 'driver',
    ...oneRide,
    body: statusChangeSchema,
    handle: ({ caller, params, body }) => rides.advance(caller, params.id, body.status),
  }),
  route('POST /rides/:id/dismiss', {
    summary: 'Hide an offer',
    access: 'driver',
    params: idParamsSchema,
    handle: ({ caller, params }) => offers.dismiss(caller, params.id),
  }),
  route('GET /offers', {
    summary: 'The open requests sent to this driver, nearest first',
    access: 'driver',
    returns: z.array(offerSchema),
    handle: ({ caller }) => offers.list(caller),
  }),
];
