import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/confirm-dialog';

import { createRequiredContext } from './create-required-context';

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const [ConfirmContext, useConfirm] =
  createRequiredContext<RequestConfirmation>('ConfirmContext');

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmOptions & { resolve: (answer: boolean) => void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog options={request} onAnswer={closeDialog} />}
    </ConfirmContext>
  );
}
