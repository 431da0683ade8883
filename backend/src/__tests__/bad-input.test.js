import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorSchema } from '@taxi-request/common';
import fc from 'fast-check';
import { z } from 'zod';
import { socketEvents } from '../realtime/accept-sockets.js';
import { NO_RATE_LIMITS, startTestServer } from '../testing/test-server.js';
import { MALAGA_AIRPORT, MALAGA_CENTRE, acceptedRide, outcome } from '../testing/trips.js';

const RUNS = { seed: 2027, numRuns: 60, endOnFailure: true };
const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '"',
    'a*',
    'NEAR(',
    "' OR 1=1",
    '🚕',
    '%',
    '../..',
    '__proto__',
    'x'.repeat(10_000),
  ),
  fc.string({ unit: 'binary', maxLength: 30 }),
);
const junk = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(-1, 1e308, 2 ** 53, 0.5, null),
);

/** Values of a JSON schema that are mostly right, so that they get past validation, and here and there wrong. */
function nearly(schema, ids) {
  return fc.oneof({ arbitrary: valid(schema, ids), weight: 9 }, { arbitrary: junk, weight: 1 });
}

function valid(schema, ids) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => valid(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.oneof(fc.constantFrom(...ids), fc.uuid());
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      nearly(field, ids),
    ]);
    const record = fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    const served = fc.constantFrom({}, MALAGA_AIRPORT, MALAGA_CENTRE);
    return schema.properties.lat
      ? fc.tuple(record, served).map((parts) => Object.assign({}, ...parts))
      : record;
  }
  const range = { min: schema.minimum ?? 0, max: Math.min(schema.maximum ?? 100, 1000) };
  const byType = {
    integer: fc.integer(range),
    number: fc.double({ ...range, noNaN: true }),
    boolean: fc.boolean(),
    null: fc.constant(null),
  };
  return byType[schema.type] ?? awkwardText;
}

const arbitraryFor = (schema, ids) =>
  schema ? nearly(z.toJSONSchema(schema, { io: 'input' }), ids) : fc.constant(undefined);
const encode = (value) =>
  encodeURIComponent(
    String(typeof value === 'object' ? JSON.stringify(value) : value)
      .toWellFormed()
      .slice(0, 3000),
  );

function addressOf(url, params, query) {
  const pairs = Object.entries(query && typeof query === 'object' ? query : {}).map((pair) =>
    pair.map(encode).join('='),
  );
  return `${url.replace(/:(\w+)/g, (_, name) => encode(params?.[name]))}?${pairs.join('&')}`;
}

async function setScene(t) {
  const server = await startTestServer(t, { rates: NO_RATE_LIMITS });
  const { passenger, driver, ride } = await acceptedRide(server);
  const favourite = await passenger.call('POST /favourites', {
    label: 'Hotel',
    place: MALAGA_CENTRE,
  });
  return { server, passenger, driver, ids: [ride.id, ride.quoteId, favourite.id] };
}

test('no input made from a route’s schemas gets a server error', async (t) => {
  const { server, passenger, driver, ids } = await setScene(t);
  for (const { method, url, schema, config } of server.app.apiRoutes) {
    if (ENDS_THE_SESSION.includes(`${method} ${url}`)) continue;
    const caller = config.access === 'driver' ? driver : passenger;
    const inputs = [schema.params, schema.querystring, schema.body].map((part) =>
      arbitraryFor(part, ids),
    );

    const property = fc.asyncProperty(...inputs, async (params, query, body) => {
      const answer = await caller.send(`${method} ${addressOf(url, params, query)}`, body);
      assert.ok(answer.status < 500, `${method} ${url} answered ${answer.status}`);
      if (answer.status >= 400) errorSchema.strict().parse(answer.body);
    });
    await fc.assert(property, RUNS);
  }
});

test('no payload made from an event’s schema gets a server error or ends the socket', async (t) => {
  const { server, driver, ids } = await setScene(t);
  const socket = await driver.connect();
  for (const [name, { schema }] of Object.entries(socketEvents(server.app.services))) {
    const payloads = arbitraryFor(schema, ids).filter(
      (payload) => JSON.stringify(payload).length < 8000,
    );
    const property = fc.asyncProperty(payloads, async (payload) => {
      const { error } = await socket.timeout(10_000).emitWithAck(name, payload);
      assert.notEqual(error?.code, 'server_error');
    });
    await fc.assert(property, { ...RUNS, numRuns: 30 });
  }
});

test('broken JSON, other media types, deep nesting and bad addresses are plain refusals', async (t) => {
  const { server, passenger } = await setScene(t);
  const post = async (payload, type = 'application/json') => {
    const headers = { authorization: `Bearer ${passenger.token}`, 'content-type': type };
    const response = await server.app.inject({ method: 'POST', url: '/quotes', headers, payload });
    return outcome({ status: response.statusCode, body: response.json() });
  };
  for (const payload of [
    '{"pickup":',
    '{"__proto__":{"role":"driver"}}',
    '['.repeat(8000) + ']'.repeat(8000),
    '',
  ]) {
    assert.equal(await post(payload), '400 invalid_input');
  }
  assert.equal(await post('pickup=here', 'application/x-www-form-urlencoded'), '400 invalid_input');
  assert.equal(outcome(await passenger.send('GET /rides/%E0%A4%A')), '400 invalid_input');
  assert.equal(outcome(await passenger.send('GET /nothing')), '404 not_found');
  assert.equal(
    outcome(await passenger.send(`GET /places?q=${'x'.repeat(10_000)}`)),
    '400 invalid_input',
  );
});
