import { ERROR_STATUS } from '@taxi-request/common';
import { AxiosError } from 'axios';
import { api } from '@/api/client';
import { CONFIG } from './fixtures';

/** Thrown by a handler: the API refuses with this code or, for `offline`, never answers. */
export const refusal = (code) => Object.assign(new Error(code), { refusedWith: code });

const USUAL_ANSWERS = {
  'GET /config': CONFIG,
  'GET /favourites': [],
  'GET /rides/active': { ride: null },
};

/**
 * Stands in for the backend, under the app's real client. `answers` maps "POST /quotes" to a body,
 * or to a function of `{ body, params }`. Returns `sent("POST /quotes")`, which lists the bodies.
 */
export function fakeApi(answers = {}) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    requests.push({ call, body });
    const answer = { ...USUAL_ANSWERS, ...answers }[call];
    try {
      if (answer === undefined) throw refusal('not_found');
      const data =
        typeof answer === 'function' ? await answer({ body, params: config.params }) : answer;
      return { status: 200, data, config };
    } catch ({ refusedWith: code = 'server_error', message }) {
      const response = code in ERROR_STATUS && { status: ERROR_STATUS[code], data: { code } };
      throw new AxiosError(message, undefined, config, undefined, response || undefined);
    }
  };
  return {
    sent: (call) => requests.filter((request) => request.call === call).map(({ body }) => body),
  };
}
