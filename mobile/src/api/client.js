import { ERROR_STATUS, SECOND_MS } from '@taxi-request/common';
import { create, isCancel } from 'axios';
import { endSession, useSession } from '@/state/session';
import { SERVER_ORIGIN } from './server-url';

/** `code` is one of the API's, or `offline` when no answer came. */
export class ApiError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

/** The backend. Calls resolve to the response's body and reject with an ApiError. */
export const api = create({ baseURL: SERVER_ORIGIN, timeout: 15 * SECOND_MS });

const bearer = () => `Bearer ${useSession.getState().token}`;

api.interceptors.request.use((request) => {
  const { token, language } = useSession.getState();
  if (token) request.headers.Authorization = bearer();
  request.headers['Accept-Language'] ??= language;
  return request;
});

api.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (isCancel(error)) throw error;
    if (!error.response) throw new ApiError('offline');
    const code = error.response.data?.code;
    // A late refusal of an earlier token must not end the session that followed it.
    if (code === 'unauthorized' && error.config.headers.Authorization === bearer()) {
      endSession({ expired: true });
    }
    throw new ApiError(code in ERROR_STATUS ? code : 'server_error');
  },
);
