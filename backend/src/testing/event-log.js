import { setTimeout as delay } from 'node:timers/promises';

const PATIENCE_MS = 15_000;

/** Resolves to the first truthy result of `check`, which is tried again and again for a while. */
export async function eventually(check, description = String(check)) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await delay(5)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`It never happened: ${description}`);
}

/** Gives a socket `heard(event)`, all payloads so far, and `hears(event, matches?)`, which waits for one. */
export function recordEvents(socket) {
  const log = [];
  socket.onAny((event, payload) => log.push({ event, payload }));
  socket.heard = (event) =>
    log.filter((entry) => entry.event === event).map((entry) => entry.payload);
  socket.hears = (event, matches = () => true) =>
    eventually(() => socket.heard(event).find(matches), `${event} ${matches}`);
  return socket;
}
