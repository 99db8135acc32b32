import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui/chip';
import { ScreenSection } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useLayout } from '@/hooks/use-layout';
import { formatCount } from '@/lib/format-values';
import { COLLECTION_STATUS_LABELS, toOptions } from '@/lib/labels';
import type { CollectionStatus } from '@/schemas/game';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...toOptions(COLLECTION_STATUS_LABELS)];

interface GameFiltersProps {
  gameCount: number;
  searchText: string;
  status: CollectionStatus | undefined;
  onSearchChange: (searchText: string) => void;
  onStatusChange: (status: CollectionStatus | undefined) => void;
}

/** One line on a wide screen, because a phone in landscape has little height for the list. */
export function GameFilters({
  gameCount,
  searchText,
  status,
  onSearchChange,
  onStatusChange,
}: GameFiltersProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <ScreenSection width="wide" className={isWide ? 'flex-row gap-4 pb-3' : 'gap-1.5 pb-1.5'}>
      <View className={isWide ? 'min-w-56 flex-1' : ''}>
        <SearchField
          label="Search games"
          placeholder={`Search ${formatCount(gameCount, 'game')}`}
          value={searchText}
          onChangeText={onSearchChange}
        />
      </View>
      <View role="radiogroup" aria-label="Show games" className="shrink justify-center">
        <ChipScroller>
          {STATUS_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === status}
              onPress={() => onStatusChange(value)}
            />
          ))}
        </ChipScroller>
      </View>
    </ScreenSection>
  );
}
