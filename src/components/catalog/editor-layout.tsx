import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import type { RecordEditor } from '@/hooks/use-record-editor';

interface EditorLayoutProps extends PropsWithChildren {
  title: string;
  editor: RecordEditor;
}

/** Save is in the header, where the keyboard cannot cover it. */
export function EditorLayout({ title, editor, children }: EditorLayoutProps): ReactElement {
  const saveButton = (
    <Button label="Save" size="compact" isBusy={editor.isSaving} onPress={editor.submitForm} />
  );
  return (
    <>
      <ScreenHeader title={title} leading={<CloseButton />} trailing={saveButton} />
      <ScreenScrollView className="gap-4">{children}</ScreenScrollView>
    </>
  );
}
