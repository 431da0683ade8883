import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const md5 = (bytes) => createHash('md5').update(bytes).digest('hex');

/**
 * A stand-in for Geofabrik on a loopback port: `{ url, requests, publish(region, bytes), answers }`.
 * `answers` maps a path to its body, or to a function that is handed the response.
 */
export async function startExtractServer(t) {
  const answers = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    const answer = answers.get(request.url);
    if (typeof answer === 'function') answer(response);
    else if (answer) response.end(answer);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stop = () => server.close().closeAllConnections();
  t.after(stop);
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    answers,
    requests,
    stop,
    publish(regionPath, bytes) {
      const file = `/${regionPath}-latest.osm.pbf`;
      answers.set(file, bytes);
      answers.set(`${file}.md5`, `${md5(bytes)}  ${file.split('/').at(-1)}\n`);
      return file;
    },
  };
}
