import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatTimestamp } from '@/lib/format-dates';
import { REVISION_KIND_LABELS } from '@/lib/labels';
import { describeChanges } from '@/lib/plays/revision-changes';
import type { PlayRevision, RevisionKind } from '@/schemas/play';

const KIND_ICONS: Record<RevisionKind, LucideIcon> = {
  create: Plus,
  correct: Pencil,
  void: Ban,
  restore: RotateCcw,
};

interface TimelineEntryProps {
  revision: PlayRevision;
  previousRevision: PlayRevision | undefined;
}

function TimelineEntry({ revision, previousRevision }: TimelineEntryProps): ReactElement {
  const navigation = useAppNavigation();
  const dateOptions = useDateOptions();
  const { playId, seq, kind, reason } = revision;
  const changes = previousRevision
    ? describeChanges(previousRevision.snapshot, revision.snapshot, dateOptions)
    : ['Original entry'];
  const detailLines = reason ? [`“${reason}”`, ...changes] : changes;

  return (
    <Touchable
      onPress={() => navigation.push('PlayRevision', { playId, seq })}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-primary-tint">
          <Icon icon={KIND_ICONS[kind]} size={16} color="primary" />
        </View>
        {previousRevision && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={previousRevision ? 'flex-1 pb-3' : 'flex-1'}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text font="semibold">{REVISION_KIND_LABELS[kind]}</Text>
          <Text variant="caption">{formatTimestamp(revision.recordedAt, dateOptions)}</Text>
        </View>
        {detailLines.map((line, index) => (
          <Text key={index} variant="caption">
            {line}
          </Text>
        ))}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

/** Shows `revisions`, which are in `seq` order, newest first. */
export function RevisionTimeline({ revisions }: { revisions: PlayRevision[] }): ReactElement {
  const entries = revisions.map((revision, index) => (
    <TimelineEntry key={revision.id} revision={revision} previousRevision={revisions[index - 1]} />
  ));
  return (
    <>
      <SectionHeader title="History" />
      <Card className="p-3.5 pb-2.5">{entries.reverse()}</Card>
    </>
  );
}
