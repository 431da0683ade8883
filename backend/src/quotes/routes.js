import { quoteRequestSchema, quoteSchema } from '@taxi-request/common';
import { languageOf } from '../http/language.js';
import { route } from '../http/route.js';

export const quoteRoutes = ({ quotes, rateLimits }) => [
  route('POST /quotes', {
    summary: 'The route, journey time and approximate fare of a trip',
    access: 'passenger',
    body: quoteRequestSchema,
    returns: quoteSchema,
    async handle(request) {
      await rateLimits.spend('quotes', request.caller.id);
      return quotes.create(request.caller, request.body, languageOf(request));
    },
  }),
];
