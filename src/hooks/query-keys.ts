import type { QueryKey } from '@tanstack/react-query';

export const queryKeys = {
  /** Every write invalidates this whole prefix, so no screen can show an outdated figure. */
  ledger: (keyParts: QueryKey = []): QueryKey => ['ledger', ...keyParts],
  initialData: (keyParts: QueryKey): QueryKey => ['initialData', ...keyParts],
  setting: (settingKey: string): QueryKey => ['setting', settingKey],
};
