import * as z from 'zod';

import { createTextInputSchema, photoFileNameSchema } from './fields';

export const FEEDBACK_LIMITS = {
  messageLength: 5000,
  emailLength: 254,
  diagnosticLength: 200,
  screenshotCount: 3,
  bodyBytes: 10_000_000,
} as const;

const JPEG_SIGNATURE_BASE64 = '/9j/';
const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com, or leave this empty.';

const messageSchema = createTextInputSchema(
  FEEDBACK_LIMITS.messageLength,
  'Write a message first.',
);
const emailSchema = z.email().max(FEEDBACK_LIMITS.emailLength);
const diagnosticSchema = z.string().max(FEEDBACK_LIMITS.diagnosticLength);

const diagnosticsSchema = z.strictObject({
  appVersion: diagnosticSchema,
  os: diagnosticSchema,
  deviceModel: diagnosticSchema,
});

/** The body of `POST /feedback`. The endpoint validates with this schema too. */
export const feedbackRequestSchema = z.strictObject({
  message: messageSchema,
  email: emailSchema.optional(),
  diagnostics: diagnosticsSchema.optional(),
  screenshots: z
    .array(z.base64().startsWith(JPEG_SIGNATURE_BASE64))
    .max(FEEDBACK_LIMITS.screenshotCount)
    .optional(),
});

/** The form as it was typed, valid or not. `screenshotNames` are files in `feedback`. */
export const feedbackDraftSchema = z.object({
  message: z.string(),
  email: z.string(),
  includeDiagnostics: z.boolean(),
  attachScreenshots: z.boolean(),
  screenshotNames: z.array(photoFileNameSchema).max(FEEDBACK_LIMITS.screenshotCount),
});

export const feedbackFormSchema = feedbackDraftSchema.extend({
  message: messageSchema,
  email: z
    .string()
    .trim()
    .refine((email) => email === '' || emailSchema.safeParse(email).success, INVALID_EMAIL_MESSAGE),
});

export type Diagnostics = z.infer<typeof diagnosticsSchema>;
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = {
  message: '',
  email: '',
  includeDiagnostics: false,
  attachScreenshots: false,
  screenshotNames: [],
};
