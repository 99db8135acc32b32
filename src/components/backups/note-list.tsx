import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/format-values';

interface NoteListProps {
  title: string;
  notes: { title: string; description?: string }[];
}

const INITIAL_COUNT = 5;
const PAGE_SIZE = 50;

/** Renders nothing without notes. A long list is revealed a page at a time. */
export function NoteList({ title, notes }: NoteListProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (notes.length === 0) return null;

  const nextPageSize = Math.min(PAGE_SIZE, notes.length - visibleCount);
  return (
    <>
      <SectionHeader variant="label" title={title} />
      <Card className="gap-2.5 py-3">
        {notes.slice(0, visibleCount).map((note, index) => (
          <View key={index} accessible>
            <Text font="semibold">{note.title}</Text>
            {note.description ? <Text variant="caption">{note.description}</Text> : null}
          </View>
        ))}
        {nextPageSize > 0 && (
          <Button
            variant="link"
            label={`Show ${formatNumber(nextPageSize)} more`}
            className="-my-2"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}
