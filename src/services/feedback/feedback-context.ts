import type { PlatformServices } from '@/platform/platform-services';

/** Unlike `ServiceContext`, this has no database, so feedback cannot contain ledger data. */
export type FeedbackContext = Pick<
  PlatformServices,
  'files' | 'photoPicker' | 'feedbackSender' | 'getDiagnostics'
>;
