import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { queryKeys } from '@/hooks/query-keys';

import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { Screen, ScreenScrollView } from './ui/screen';
import { ScreenHeader } from './ui/screen-header';

interface ErrorBoundaryProps extends PropsWithChildren {
  onGoBack?: () => void;
}

function ErrorFallback({
  onRetry,
  onGoBack,
}: ErrorBoundaryProps & { onRetry: () => void }): ReactElement {
  const queryClient = useQueryClient();

  function retryRendering(): void {
    // A cached result may be what failed to render.
    queryClient.removeQueries({ queryKey: queryKeys.ledger(), type: 'inactive' });
    onRetry();
  }

  return (
    <Screen>
      <ScreenHeader title="Boxlid" />
      <ScreenScrollView className="justify-center">
        <EmptyState
          icon={TriangleAlert}
          title="This screen stopped working"
          message="Everything you saved is still on this device. If it happens again, tell us under More, Feedback."
        >
          <Button label="Try again" onPress={retryRendering} />
          {onGoBack && <Button label="Go back" variant="outline" onPress={onGoBack} />}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Replaces children that throw while rendering. The error is reported nowhere. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorFallback
        onRetry={() => this.setState({ hasFailed: false })}
        onGoBack={this.props.onGoBack}
      />
    );
  }
}

interface ScreenLayoutProps extends PropsWithChildren {
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** A navigator's `screenLayout`: one failing screen leaves the others, such as Backups, usable. */
export function renderScreenBoundary({ navigation, children }: ScreenLayoutProps): ReactElement {
  const onGoBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return <ErrorBoundary onGoBack={onGoBack}>{children}</ErrorBoundary>;
}
