import { errorSchema } from '@taxi-request/common';
import { z } from 'zod';

/**
 * A Fastify route from a line such as `GET /me`. `access` is `signed-in` unless it says `public`, `passenger` or
 * `driver`. `handle(request, reply)` resolves to a value of the schema `returns`, or to the bytes of an `image`
 * of that media type; with neither, the answer is 204.
 */
export function route(line, { summary, access = 'signed-in', returns, image, handle, ...inputs }) {
  const [method, url] = line.split(' ');
  const success = image ? {} : returns ? { 200: returns } : { 204: z.undefined() };
  return {
    method,
    url,
    config: { access },
    schema: {
      summary,
      ...inputs,
      security: access === 'public' ? [] : [{ bearer: [] }],
      response: { ...success, '4xx': errorSchema },
    },
    async handler(request, reply) {
      const result = await handle(request, reply);
      if (image) return reply.type(image).send(result);
      return returns ? result : reply.code(204).send();
    },
  };
}
