import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatFindingDetail, type FindingGroup } from '@/lib/import/describe-findings';
import type { Finding } from '@/lib/import/findings';

function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const detail = formatFindingDetail(finding, useDateOptions().now);
  return (
    <View accessible className="py-2.5">
      <Text font="medium">{finding.subject}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

interface FindingSheetProps {
  group: FindingGroup;
  onClose: () => void;
}

/** Names every record of a group, which may be thousands. */
export function FindingSheet({ group, onClose }: FindingSheetProps): ReactElement {
  return (
    <Sheet title={group.title} size="tall" onClose={onClose}>
      <FlashList
        tabIndex={0}
        data={group.findings}
        renderItem={({ item }) => <FindingRow finding={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text color="muted" className="pb-2">
            {group.explanation}
          </Text>
        }
      />
    </Sheet>
  );
}
