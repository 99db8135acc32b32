import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import * as z from 'zod';

import { FEEDBACK_LIMITS, feedbackRequestSchema } from '@/schemas/feedback';

import { computeClientKey } from './client-key';
import type { ServerOptions } from './server-options';
import { writeSubmission } from './write-submission';

const REQUEST_TIMEOUT_MS = 30_000;

export async function createServer(
  options: ServerOptions,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: FEEDBACK_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.FEEDBACK_TRUSTED_PROXIES,
    // The default request serializer logs the client's address.
    logger: { stream: logStream, serializers: { req: ({ method }) => ({ method }) } },
  });

  await server.register(rateLimit, {
    max: options.FEEDBACK_REQUESTS_PER_HOUR,
    timeWindow: '1 hour',
    keyGenerator: (request) => computeClientKey(request.ip),
  });

  server.post('/feedback', async (request, reply) => {
    const result = feedbackRequestSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send({ message: z.prettifyError(result.error) });
    try {
      await writeSubmission(options.FEEDBACK_DIRECTORY, result.data);
    } catch (error) {
      // The default error response would disclose the file path.
      request.log.error(error);
      return reply.code(500).send({ message: 'The submission could not be written' });
    }
    return reply.code(204).send();
  });

  return server;
}
