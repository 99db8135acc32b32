import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Builds the preview and serves it on a free loopback port, unless PREVIEW_URL names a server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  execSync('npm run build-preview', {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const server = createServer(sirv(BUILD_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
