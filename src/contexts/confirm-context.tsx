import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

import { createRequiredContext } from './create-required-context';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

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
      {request && (
        <Dialog title={request.title} message={request.message} onClose={() => closeDialog(false)}>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="outline"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
