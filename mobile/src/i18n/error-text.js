/** What to tell the user about an ApiError, a LocationError or anything else that was thrown. */
export const errorText = (t, error) => t([`errors.${error.code}`, 'errors.server_error']);
