import type { FeedbackSender } from '@/platform/feedback-sender';
import { FEEDBACK_TIMEOUT_MS } from '@/platform/http-feedback-sender';
import type { FeedbackRequest } from '@/schemas/feedback';

export const FEEDBACK_OUTCOMES = ['success', 'timeout', 'error'] as const;
export type FeedbackOutcome = (typeof FEEDBACK_OUTCOMES)[number];

export interface FakeFeedbackSender extends FeedbackSender {
  /** The body of every attempt, as an endpoint would parse it. */
  requestBodies: FeedbackRequest[];
}

export function createFakeFeedbackSender(outcome: FeedbackOutcome): FakeFeedbackSender {
  const requestBodies: FeedbackRequest[] = [];
  return {
    requestBodies,
    async sendFeedback(request) {
      requestBodies.push(JSON.parse(JSON.stringify(request)));
      if (outcome === 'error') throw new Error('POST /feedback returned status 500');
      if (outcome === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, FEEDBACK_TIMEOUT_MS));
        throw new Error(`POST /feedback timed out after ${FEEDBACK_TIMEOUT_MS} ms`);
      }
    },
  };
}
