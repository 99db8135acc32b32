import { mkdir } from 'node:fs/promises';

import { createServer } from './create-server';
import { parseServerOptions } from './server-options';

async function startServer(): Promise<void> {
  const options = parseServerOptions(process.env);
  await mkdir(options.FEEDBACK_DIRECTORY, { recursive: true, mode: 0o700 });
  const server = await createServer(options, process.stdout);
  // Closing lets the submissions in progress finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: options.FEEDBACK_HOST, port: options.FEEDBACK_PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
