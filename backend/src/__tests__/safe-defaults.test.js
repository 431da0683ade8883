import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parseSettings } from '../settings.js';
import { createTempDir } from '../testing/temp-dir.js';
import { startTestServer } from '../testing/test-server.js';
import { MALAGA_CENTRE, acceptedRide, outcome } from '../testing/trips.js';

const PRODUCTION = { NODE_ENV: 'production', TRUST_PROXY: 'loopback' };

test('by default the server is on loopback, and trusts no proxy and no other origin', () => {
  const { host, port, trustProxy, corsOrigins, production } = parseSettings({ PORT: '' });
  assert.deepEqual(
    [host, port, trustProxy, corsOrigins, production],
    ['127.0.0.1', 3000, [], [], false],
  );
});

test('a wrong or unsafe setting is refused by name', () => {
  const refused = [
    { PORT: 'eighty' },
    { DATABASE_URL: 'mysql://localhost/taxi' },
    { MAPBOX_TOKEN: 'sk.secret' },
    { TRUST_PROXY: 'true' },
    { TRUST_PROXY: '0.0.0.0/0' },
    { TRUST_PROXY: '' },
    { CORS_ORIGINS: '*' },
    { CORS_ORIGINS: 'http://app.example.com' },
    { MAP_DOWNLOAD_URL: 'http://mirror.example.com' },
  ];
  assert.equal(parseSettings(PRODUCTION).production, true);
  for (const setting of refused) {
    assert.throws(
      () => parseSettings({ ...PRODUCTION, ...setting }),
      new RegExp(Object.keys(setting)[0]),
    );
  }
});

test('production sends strict headers, and lets in only the listed origins', async (t) => {
  const server = await startTestServer(t, {
    env: { ...PRODUCTION, CORS_ORIGINS: 'https://app.example.com' },
  });
  const passenger = await server.signUp();
  const headersFor = async (origin) =>
    (await passenger.send('GET /me', undefined, { origin })).headers;

  const headers = await headersFor('https://other.example.com');
  assert.equal(headers.get('access-control-allow-origin'), null);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('strict-transport-security'), /max-age=31536000/);
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.equal(
    (await headersFor('https://app.example.com')).get('access-control-allow-origin'),
    'https://app.example.com',
  );
});

test('the log holds no token, password, address or message, even of a call that fails', async (t) => {
  let log = '';
  const server = await startTestServer(t, {
    env: { LOG_LEVEL: 'info' },
    logStream: { write: (line) => (log += line) },
  });
  const pickup = { ...MALAGA_CENTRE, address: 'Calle Secreta 7' };
  const { passenger, ride } = await acceptedRide(server, { trip: { pickup } });
  await server.client().call('POST /auth/sign-in', passenger);
  await passenger.call('GET /places?q=Secreta&lat=36.71&lng=-4.42');
  await passenger.send('GET /Secreta');
  await (await passenger.connect()).ask('chat.send', { rideId: ride.id, body: 'Secreta' });

  t.mock.method(server.app.services.favourites, 'add', (caller, input) =>
    JSON.parse(input.place.address),
  );
  const failed = await passenger.send('POST /favourites', {
    label: 'Hotel',
    place: { ...pickup, address: 'Secreta' },
  });

  assert.equal(outcome(failed), '500 server_error');
  assert.match(log, /"route":"\/places"/);
  assert.match(log, /"type":"SyntaxError"/);
  for (const secret of [passenger.token, passenger.password, passenger.email, 'Secreta', '36.71']) {
    assert.ok(
      !log.includes(secret) && !failed.body.message.includes(secret),
      `${secret} was logged or echoed`,
    );
  }
});

test('the web app is served for any page, and the API describes itself', async (t) => {
  const webDir = createTempDir();
  writeFileSync(path.join(webDir, 'index.html'), '<p>The app</p>');
  const nobody = (await startTestServer(t, { webDir })).client();
  const open = async (address) =>
    String(await nobody.call(`GET ${address}`, undefined, { accept: 'text/html' }));

  assert.deepEqual([await open('/'), await open('/ride/1')], ['<p>The app</p>', '<p>The app</p>']);
  assert.equal(outcome(await nobody.send('GET /missing.js')), '404 not_found');
  const { paths } = await nobody.call('GET /openapi.json');
  assert.ok(
    paths['/quotes'].post.responses[200].content['application/json'].schema.properties.fareLow,
  );
});

test('tiles are Mapbox’s with a token, and the backend’s own without', async (t) => {
  const tilesWith = async (env) => {
    const passenger = await (await startTestServer(t, { env })).signUp();
    return { passenger, ...(await passenger.call('GET /config')).tiles };
  };
  assert.match(
    (await tilesWith({ MAPBOX_TOKEN: 'pk.example' })).urlTemplate,
    /^https:\/\/api\.mapbox\.com\/.*pk\.example$/,
  );

  const { passenger, urlTemplate } = await tilesWith({});
  const tile = await passenger.call(`GET ${urlTemplate.replace('{z}/{x}/{y}', '12/1997/1598')}`);
  assert.equal(tile.subarray(1, 4).toString(), 'PNG');
  assert.equal(outcome(await passenger.send('GET /tiles/2/4/0.png')), '400 invalid_input');
});
