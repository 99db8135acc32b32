import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function NotesCard({ notes }: { notes: string }): ReactElement | null {
  if (notes === '') return null;
  return (
    <Card className="flex-row gap-3 py-3">
      <Icon icon={NotebookText} color="primary" />
      <Text selectable className="flex-1">
        {notes}
      </Text>
    </Card>
  );
}
