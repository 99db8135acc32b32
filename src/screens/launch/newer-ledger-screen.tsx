import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';

import { StatusCard } from '@/components/backups/status-card';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function NewerLedgerScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Boxlid" />
      <ScreenScrollView>
        <StatusCard
          tone="warning"
          icon={CircleArrowUp}
          title="Update to open your ledger"
          message="A newer Boxlid saved it, and it has not been changed. Install the update over this app: deleting the app also deletes the ledger."
        />
      </ScreenScrollView>
    </Screen>
  );
}
