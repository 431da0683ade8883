import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../backend/src/testing/test-server.js';
import { launchBrowser } from './browser.js';

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const LOCALES = { en: 'en-GB', es: 'es-ES', de: 'de-DE' };
const NORMAL_FONT_PX = 16;
const WAIT_MS = 30_000;

const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

let browser;
after(async () => (await browser)?.close());

/** The real backend on the sample map, serving the web build. Options are startTestServer's. */
export function startApp(t, options) {
  assert.ok(existsSync(path.join(WEB_DIR, 'index.html')), `No web build in ${WEB_DIR}`);
  return startTestServer(t, { webDir: WEB_DIR, ...options });
}

/**
 * Opens the app in a browser context of its own, and returns the page. With `session`
 * (`{ token, user }`) it is signed in; without `position`, location is denied; with
 * `fakeClock`, `page.clock` can skip time. The test fails if the page throws.
 */
export async function openPhone(t, server, options = {}) {
  const { session, position, at = '/', language = 'en', viewport = PHONE, textScale = 1 } = options;
  browser ??= launchBrowser();
  const stored = { token: session?.token, user: session?.user, language };
  const localStorage = [{ name: 'session', value: JSON.stringify({ state: stored, version: 0 }) }];
  const context = await (
    await browser
  ).newContext({
    baseURL: server.url,
    viewport,
    deviceScaleFactor: options.pixelRatio,
    locale: LOCALES[language],
    timezoneId: 'Europe/Madrid',
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    permissions: position ? ['geolocation'] : [],
    storageState: session && { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  context.setDefaultTimeout(WAIT_MS);

  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, []);
  });

  if (textScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', {
      fontSizes: { standard: NORMAL_FONT_PX * textScale },
    });
  }
  if (options.fakeClock) await page.clock.install();
  await page.goto(at);
  return page;
}
