import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { Fragment, useMemo, useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { SectionHeader } from '@/components/ui/section-header';
import {
  describeFindings,
  type FindingGroup,
  type FindingSection,
} from '@/lib/import/describe-findings';
import type { Finding } from '@/lib/import/findings';

import { FindingSheet } from './finding-sheet';

const SECTION_ICONS: Record<FindingSection['title'], LucideIcon> = {
  'Left out': CircleMinus,
  Adjusted: Pencil,
  'To check': Search,
};

/** Counts what is left out, adjusted or assumed. Each row opens the list of its records. */
export function FindingSections({ findings }: { findings: Finding[] }): ReactElement {
  const sections = useMemo(() => describeFindings(findings), [findings]);
  const [openGroup, setOpenGroup] = useState<FindingGroup | null>(null);
  return (
    <>
      {sections.map(({ title, groups }) => (
        <Fragment key={title}>
          <SectionHeader variant="label" title={title} />
          <RowGroup>
            {groups.map((group) => (
              <MenuRow
                key={group.kind}
                icon={SECTION_ICONS[title]}
                label={group.title}
                description={group.explanation}
                onPress={() => setOpenGroup(group)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {openGroup && <FindingSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </>
  );
}
