import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldMessage } from '@/components/ui/field-message';
import { RadioCards } from '@/components/ui/radio-card';
import { Text } from '@/components/ui/text';
import { COOP_OUTCOME_LABELS, toOptions } from '@/lib/labels';

import { FieldSection } from './field-section';
import { setField } from './form-actions';
import { usePlayForm } from './form-context';

export function OutcomeField(): ReactElement | null {
  const { form } = usePlayForm();
  const [resultMode, coopOutcome] = useWatch({
    control: form.control,
    name: ['resultMode', 'coopOutcome'],
  });
  const { errors } = useFormState({ control: form.control, name: 'coopOutcome' });
  if (resultMode !== 'coop') return null;

  return (
    <FieldSection name="coopOutcome">
      <Text variant="label">Outcome</Text>
      <RadioCards
        isHorizontal
        label="Outcome"
        options={toOptions(COOP_OUTCOME_LABELS)}
        value={coopOutcome}
        onChange={(outcome) => setField(form, 'coopOutcome', outcome)}
      />
      <FieldMessage message={errors.coopOutcome?.message} />
    </FieldSection>
  );
}
