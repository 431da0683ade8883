import {
  driverChangeSchema,
  driverProfileSchema,
  idParamsSchema,
  pointSchema,
} from '@taxi-request/common';
import { route } from '../http/route.js';
import { getPhoto } from './photos.js';

export const driverRoutes = ({ db, drivers, positions }) => [
  route('GET /me/driver', {
    summary: 'The driver’s profile',
    access: 'driver',
    returns: driverProfileSchema,
    handle: ({ caller }) => drivers.get(caller.id),
  }),
  route('PATCH /me/driver', {
    summary: 'Change the profile, or go online or offline',
    access: 'driver',
    body: driverChangeSchema,
    returns: driverProfileSchema,
    handle: ({ caller, body }) => drivers.update(caller, body),
  }),
  route('POST /me/driver/position', {
    summary: 'Report a position while online or in a ride',
    access: 'driver',
    body: pointSchema,
    handle: ({ caller, body }) => positions.report(caller, body),
  }),
  route('GET /photos/:id', {
    summary: 'A driver’s photo',
    access: 'public',
    params: idParamsSchema,
    image: 'image/jpeg',
    handle({ params }, reply) {
      reply.header('cache-control', 'private, max-age=86400');
      return getPhoto(db, params.id);
    },
  }),
];
