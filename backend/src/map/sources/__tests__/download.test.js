import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { createTempDir } from '../../../testing/temp-dir.js';
import { startExtractServer } from '../../__tests__/extract-server.js';
import { downloadRegions, regionFile } from '../download.js';
import { regionNamed } from '../regions.js';

const BYTES = randomBytes(300_000);

async function setUp(t) {
  const server = await startExtractServer(t);
  const dir = createTempDir();
  const download = (regions, options) =>
    downloadRegions(regions, { baseUrl: `${server.url}/`, dir, ...options });
  return { server, dir, download, spain: server.publish('europe/spain', BYTES) };
}

test('regions arrive whole, through redirects and with progress', async (t) => {
  const { server, dir, download } = await setUp(t);
  const latest = server.publish('europe/spain/andalucia', BYTES);
  server.answers.set(latest, (response) => response.writeHead(302, { location: '/dated' }).end());
  server.answers.set('/dated', BYTES);
  const reports = [];
  await download(['spain', 'andalucia'], { onProgress: (report) => reports.push(report) });

  assert.deepEqual(readdirSync(dir).sort(), ['andalucia.osm.pbf', 'spain.osm.pbf']);
  assert.deepEqual(readFileSync(regionFile(dir, 'andalucia')), BYTES);
  assert.ok(reports[0].done < BYTES.length);
  assert.deepEqual(reports.at(-1), {
    step: 'Downloading andalucia',
    done: BYTES.length,
    total: BYTES.length,
  });
});

test('a failed download says why, and leaves the earlier file and nothing else', async (t) => {
  const sendHalf = (response, then) =>
    response
      .writeHead(200, { 'content-length': BYTES.length })
      .write(BYTES.subarray(150_000), then);
  const faults = {
    'wrong bytes': ['', Buffer.from('other'), /does not match its checksum/],
    'a dropped connection': [
      '',
      (response) => sendHalf(response, () => response.destroy()),
      /SOCKET|ECONNRESET/,
    ],
    'a stalled connection': [
      '',
      (response) => sendHalf(response),
      /stopped sending/,
      { extract: 100 },
    ],
    'a missing file': ['', null, /answered 404/],
    "a hotel's sign-in page": ['.md5', '<html>Accept our terms</html>', /no MD5 checksum/],
    'a silent server': ['.md5', () => {}, /timeout/, { checksum: 100 }],
  };
  for (const [name, [suffix, answer, cause, patience]] of Object.entries(faults)) {
    await t.test(name, async (t) => {
      const { server, dir, download, spain } = await setUp(t);
      writeFileSync(regionFile(dir, 'spain'), 'earlier');
      server.answers.set(spain + suffix, answer);
      const patienceMs = { checksum: 60_000, extract: 60_000, ...patience };
      await assert.rejects(download(['spain'], { patienceMs }), {
        code: 'download_failed',
        message: cause,
      });
      assert.deepEqual(readdirSync(dir), ['spain.osm.pbf']);
      assert.equal(readFileSync(regionFile(dir, 'spain'), 'utf8'), 'earlier');
    });
  }
});

test('half a country is not kept as the whole, nor fetched a second time', async (t) => {
  const { server, dir, download, spain } = await setUp(t);
  await assert.rejects(download(['spain', 'canary-islands']), /canary-islands/);
  assert.deepEqual(readdirSync(dir), ['spain.osm.pbf.part']);

  server.publish('africa/canary-islands', BYTES);
  await download(['spain', 'canary-islands']);
  await download(['spain']);
  assert.deepEqual(readdirSync(dir).sort(), ['canary-islands.osm.pbf', 'spain.osm.pbf']);
  assert.equal(server.requests.filter((url) => url === spain).length, 1);
});

test('regions are named as people write them', () => {
  const typed = ['Andalucía', 'Islas Baleares', 'europe/spain', 'africa/spain', '../spain'];
  assert.deepEqual(typed.map(regionNamed), ['andalucia', 'islas-baleares', 'spain', null, null]);
});
