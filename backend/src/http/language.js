import { LANGUAGES } from '@taxi-request/common';
import Negotiator from 'negotiator';

/** The best of our languages for a request's `Accept-Language`. */
export const languageOf = (request) => new Negotiator(request).language(LANGUAGES) ?? LANGUAGES[0];
