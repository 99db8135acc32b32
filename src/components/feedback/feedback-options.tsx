import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { FEEDBACK_LIMITS, type FeedbackDraft } from '@/schemas/feedback';

import { ScreenshotPicker } from './screenshot-picker';

export function FeedbackOptions({ control }: { control: Control<FeedbackDraft> }): ReactElement {
  const { field: diagnostics } = useController({ control, name: 'includeDiagnostics' });
  const { field: attachment } = useController({ control, name: 'attachScreenshots' });
  const { field: screenshots } = useController({ control, name: 'screenshotNames' });
  return (
    <RowGroup>
      <SwitchRow
        label="Include diagnostics"
        description="App version, system and device model"
        isOn={diagnostics.value}
        onChange={diagnostics.onChange}
      />
      <SwitchRow
        label="Attach screenshots"
        description={`Up to ${FEEDBACK_LIMITS.screenshotCount} pictures that you choose`}
        isOn={attachment.value}
        onChange={attachment.onChange}
      />
      {attachment.value && (
        <ScreenshotPicker names={screenshots.value} onChange={screenshots.onChange} />
      )}
    </RowGroup>
  );
}
