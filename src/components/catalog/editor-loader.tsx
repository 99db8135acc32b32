import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';

interface EditorLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a header without Save until the record is loaded. The form then brings its own. */
export function EditorLoader<Data>({
  title,
  query,
  children,
}: EditorLoaderProps<Data>): ReactElement {
  return (
    <>
      {!query.isSuccess && <ScreenHeader title={title} leading={<CloseButton />} />}
      <QueryView query={query} width="readable" skeletonHeights={[120, 70, 180]}>
        {children}
      </QueryView>
    </>
  );
}
