import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateOptions } from '@/hooks/use-date-options';
import { formatFindingDetail, type FindingGroup } from '@/lib/import/describe-findings';
import type { Finding } from '@/lib/import/findings';

/** A longer list fills the screen anyway, and is virtualized. */
const MAX_FITTED_ROW_COUNT = 8;

function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const detail = formatFindingDetail(finding, useDateOptions().now);
  return (
    <>
      <Divider />
      <View accessible className="py-2.5">
        <Text font="semibold">{finding.subject}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </>
  );
}

interface FindingSheetProps {
  group: FindingGroup;
  onClose: () => void;
}

/** Names every record of a group, which may be thousands. */
export function FindingSheet({ group, onClose }: FindingSheetProps): ReactElement {
  const { title, explanation, findings } = group;
  const header = (
    <Text color="muted" className="pb-3">
      {explanation}
    </Text>
  );

  if (findings.length <= MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        {header}
        {findings.map((finding, index) => (
          <FindingRow key={index} finding={finding} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} size="tall" onClose={onClose}>
      <FlashList
        tabIndex={0}
        data={findings}
        renderItem={({ item }) => <FindingRow finding={item} />}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
