/** Messages, addresses and queries can hold what a user typed, so a log has only route patterns and stack frames. */
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ statusCode: reply.statusCode }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    stack: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length),
  }),
};

export const loggerOptions = (level, stream) => ({ level, stream, serializers });

export async function logResponse(request, reply) {
  request.log.info({ req: request, res: reply, ms: Math.round(reply.elapsedTime) }, 'Answered');
}
