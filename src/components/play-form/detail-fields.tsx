import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/ui/text-field';

import { DurationChips } from './duration-chips';
import { FieldSection } from './field-section';
import { usePlayForm } from './form-context';
import { LocationChips } from './location-chips';
import { PlayedAtField } from './played-at-field';

export const DetailFields = memo(function DetailFields({
  isCorrection,
}: {
  isCorrection: boolean;
}): ReactElement {
  const { form, editScore } = usePlayForm();
  const { fontScale } = useWindowDimensions();
  const fieldProps = { control: form.control, onFocus: () => editScore(null) };
  return (
    <>
      <FieldSection name="durationText">
        <View className="flex-row flex-wrap gap-2">
          <View className="shrink grow" style={{ flexBasis: 160 * fontScale }}>
            <PlayedAtField />
          </View>
          <View className="shrink grow" style={{ flexBasis: 128 * fontScale }}>
            <FormTextField
              {...fieldProps}
              name="durationText"
              label="Minutes"
              icon={Timer}
              placeholder="Not timed"
              keyboardType="number-pad"
              returnKeyType="done"
            />
          </View>
        </View>
        <DurationChips hasTimer={!isCorrection} />
      </FieldSection>
      <FieldSection name="location">
        <FormTextField
          {...fieldProps}
          name="location"
          label="Location"
          icon={MapPin}
          placeholder="Optional"
          returnKeyType="done"
        />
        <LocationChips />
      </FieldSection>
      <FieldSection name="notes">
        <FormTextField
          {...fieldProps}
          name="notes"
          label="Notes"
          placeholder="Anything worth remembering"
          multiline
        />
      </FieldSection>
      {isCorrection && (
        <FieldSection name="reason">
          <FormTextField
            {...fieldProps}
            name="reason"
            label="Reason for the correction"
            placeholder="For example, typo"
            returnKeyType="done"
          />
        </FieldSection>
      )}
    </>
  );
});
