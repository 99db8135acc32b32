import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CHANGES_OPTIONS: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={options.title} message={options.message} onClose={() => onAnswer(false)}>
      <Button
        label={options.confirmLabel}
        variant={options.isDestructive ? 'destructive' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={options.cancelLabel ?? 'Cancel'}
        variant="outline"
        onPress={() => onAnswer(false)}
      />
    </Dialog>
  );
}
