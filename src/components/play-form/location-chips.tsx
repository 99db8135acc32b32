import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipScroller } from '@/components/ui/chip';
import { toSearchKey } from '@/lib/text';

import { setField } from './form-actions';
import { usePlayForm } from './form-context';

/** Past locations, narrowed by what has been typed unless that is itself one of them. */
export function LocationChips(): ReactElement | null {
  const { form, suggestions } = usePlayForm();
  const typedLocation = useWatch({ control: form.control, name: 'location' });
  const searchKey = suggestions.locations.includes(typedLocation) ? '' : toSearchKey(typedLocation);
  const locations = suggestions.locations.filter((location) =>
    toSearchKey(location).includes(searchKey),
  );
  if (locations.length === 0) return null;

  return (
    <ChipScroller>
      {locations.map((location) => (
        <Chip
          key={location}
          role="checkbox"
          label={location}
          isSelected={location === typedLocation}
          onPress={() => setField(form, 'location', location === typedLocation ? '' : location)}
        />
      ))}
    </ChipScroller>
  );
}
