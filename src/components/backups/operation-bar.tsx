import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { ProgressBar } from '@/components/ui/progress-bar';
import { BottomBar } from '@/components/ui/screen';
import { getUserMessage } from '@/lib/errors';
import type { Progress } from '@/lib/progress';

interface OperationBarProps extends PropsWithChildren {
  progress: Progress | null;
  error: Error | null;
  /** Precedes the reason of a failure. */
  failureMessage: string;
}

/** A bottom bar whose buttons give way to the progress of a running operation. */
export function OperationBar({
  progress,
  error,
  failureMessage,
  children,
}: OperationBarProps): ReactElement {
  return (
    <BottomBar>
      {progress ? (
        <View className="min-h-[50px] justify-center">
          <ProgressBar {...progress} />
        </View>
      ) : (
        <>
          <FieldMessage
            message={error ? `${failureMessage} ${getUserMessage(error)}` : undefined}
          />
          {children}
        </>
      )}
    </BottomBar>
  );
}
