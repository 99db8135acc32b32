export interface Diagnostics {
  appVersion: string;
  os: string;
  deviceModel: string;
}

export interface FeedbackRequest {
  message: string;
  email?: string;
  diagnostics?: Diagnostics;
  /** Base64 JPEG images. */
  screenshots?: string[];
}

export interface FeedbackSender {
  /** Resolves on a 2xx response and rejects on anything else. */
  sendFeedback(request: FeedbackRequest): Promise<void>;
}
