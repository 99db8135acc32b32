import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Diagnostics, FeedbackRequest } from '@/schemas/feedback';

import { ScreenshotPreview } from './screenshot-preview';

/** A new diagnostic does not compile until it has a label here, so none can be sent unseen. */
const DIAGNOSTIC_LABELS: Record<keyof Diagnostics, string> = {
  appVersion: 'App version',
  os: 'System',
  deviceModel: 'Device model',
};
const DIAGNOSTIC_KEYS = Object.keys(DIAGNOSTIC_LABELS) as (keyof Diagnostics)[];

function SummaryRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="gap-1.5 px-4 py-3">
      <Text variant="label" role="heading" aria-level={2}>
        {label}
      </Text>
      {children ?? <Text color="muted">Not included</Text>}
    </View>
  );
}

export function FeedbackSummary({ request }: { request: FeedbackRequest }): ReactElement {
  const { message, email, diagnostics, screenshots } = request;
  return (
    <>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title="Only this will be sent"
        message="Your ledger stays on this device."
      />
      <RowGroup>
        <SummaryRow label="Message">
          <Text>{message}</Text>
        </SummaryRow>
        <SummaryRow label="Email">{email && <Text>{email}</Text>}</SummaryRow>
        <SummaryRow label="Diagnostics">
          {diagnostics &&
            DIAGNOSTIC_KEYS.map((key) => (
              <View key={key} className="flex-row flex-wrap justify-between gap-x-4">
                <Text>{DIAGNOSTIC_LABELS[key]}</Text>
                <Text font="semibold" className="shrink">
                  {diagnostics[key]}
                </Text>
              </View>
            ))}
        </SummaryRow>
        <SummaryRow label="Screenshots">
          {screenshots && (
            <View className="flex-row gap-2">
              {screenshots.map((base64, index) => (
                <View key={index} className="max-w-40 flex-1">
                  <ScreenshotPreview uri={`data:image/jpeg;base64,${base64}`} index={index} />
                </View>
              ))}
            </View>
          )}
        </SummaryRow>
      </RowGroup>
    </>
  );
}
