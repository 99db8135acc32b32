import type { FeedbackSender } from './feedback-sender';

export const FEEDBACK_TIMEOUT_MS = 15_000;

export function createHttpFeedbackSender(url: string): FeedbackSender {
  return {
    async sendFeedback(request) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), FEEDBACK_TIMEOUT_MS);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
          credentials: 'omit',
          // A redirected POST can become a successful GET, which would discard the draft.
          redirect: 'error',
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
      } catch (error) {
        // Expo's fetch does not name its abort errors, so only the signal identifies a timeout.
        if (controller.signal.aborted)
          throw new Error(`POST ${url} timed out after ${FEEDBACK_TIMEOUT_MS} ms`);
        throw error;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
