import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { CATALOG_SORT_LABELS } from '@/lib/format-catalog';
import { toOptions } from '@/lib/labels';
import type { CatalogSort } from '@/schemas/catalog';

interface SortButtonProps {
  value: CatalogSort;
  onChange: (sort: CatalogSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`Sort by: ${CATALOG_SORT_LABELS[value]}`}
        variant={value === 'name' ? 'secondary' : 'tinted'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label="Sort by"
          options={toOptions(CATALOG_SORT_LABELS)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
