import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipScroller } from '@/components/ui/chip';
import { toSearchKey } from '@/lib/text';

import { setField } from './form-actions';
import { usePlayForm } from './form-context';

interface LocationMatches {
  locations: string[];
  selectedLocation: string | null;
}

/** Narrows `pastLocations` by what has been typed, unless that is itself one of them. */
function matchLocations(pastLocations: string[], typedLocation: string): LocationMatches {
  if (pastLocations.includes(typedLocation))
    return { locations: pastLocations, selectedLocation: typedLocation };
  const searchKey = toSearchKey(typedLocation);
  const locations = pastLocations.filter((location) => toSearchKey(location).includes(searchKey));
  return { locations, selectedLocation: null };
}

export function LocationChips(): ReactElement | null {
  const { form, suggestions } = usePlayForm();
  const { locations, selectedLocation } = useWatch({
    control: form.control,
    name: 'location',
    compute: (typedLocation) => matchLocations(suggestions.locations, typedLocation),
  });
  if (locations.length === 0) return null;

  return (
    <ChipScroller>
      {locations.map((location) => (
        <Chip
          key={location}
          role="checkbox"
          label={location}
          isSelected={location === selectedLocation}
          onPress={() => setField(form, 'location', location === selectedLocation ? '' : location)}
        />
      ))}
    </ChipScroller>
  );
}
