import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createServer } from '../../feedback-server/create-server';
import { parseServerOptions } from '../../feedback-server/server-options';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/** Starts the real endpoint on a free loopback port. `configureServer` may add hooks or routes. */
export async function startFeedbackServer(environment = {}, configureServer = (_server) => {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'boxlid-feedback-'));
  const options = parseServerOptions({ FEEDBACK_DIRECTORY: directory, ...environment });
  const logLines: string[] = [];
  const server = await createServer(options, { write: (line) => logLines.push(line) });
  configureServer(server);
  const origin = await server.listen({ host: options.FEEDBACK_HOST, port: 0 });

  async function stop() {
    server.server.closeAllConnections();
    await server.close();
  }
  cleanups.push(stop, () => rmSync(directory, { recursive: true, force: true }));

  return {
    origin,
    url: `${origin}/feedback`,
    directory,
    logLines,
    stop,
    listSubmissions: () => readdirSync(directory).map((name) => path.join(directory, name)),
  };
}
