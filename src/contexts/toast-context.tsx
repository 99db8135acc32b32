import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Toast, type ToastProps } from '@/components/ui/toast';
import { getUserMessage } from '@/lib/errors';

import { createRequiredContext } from './create-required-context';

const VISIBLE_MS = { success: 3000, error: 8000 };

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
}

export const [ToastContext, useToast] = createRequiredContext<ToastActions>('ToastContext');

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps>();
  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (message) => setToast({ tone: 'success', message }),
      showError: (error) => setToast({ tone: 'error', message: getUserMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(undefined), VISIBLE_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
