import type { FeedbackRequest } from '@/schemas/feedback';

export interface FeedbackSender {
  /** Resolves on a 2xx response and rejects on anything else. */
  sendFeedback(request: FeedbackRequest): Promise<void>;
}
