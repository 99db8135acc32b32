import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import type { ContentWidth } from '@/hooks/use-layout';
import { getUserMessage } from '@/lib/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { ScreenSection } from './screen';
import { Skeleton } from './skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeletonHeights: number[];
  /** Gives the skeleton and the error the screen's gutters. Omit it inside padded content. */
  width?: ContentWidth;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with a retry, or the query's data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  width,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (!query.error && query.data !== undefined) return <>{children(query.data)}</>;

  const fallback = query.error ? (
    <EmptyState icon={CircleAlert} title="Couldn’t load this" message={getUserMessage(query.error)}>
      <Button label="Try again" variant="outline" onPress={() => query.refetch()} />
    </EmptyState>
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
  return width ? <ScreenSection width={width}>{fallback}</ScreenSection> : fallback;
}
