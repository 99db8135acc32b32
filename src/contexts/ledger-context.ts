import type { ServiceContext } from '@/services/service-context';

import { createRequiredContext } from './create-required-context';

export const [LedgerContext, useServiceContext] =
  createRequiredContext<ServiceContext>('LedgerContext');
