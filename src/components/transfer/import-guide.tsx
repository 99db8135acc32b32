import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

interface Guide {
  name: string;
  steps: string[];
  note: string;
}

const BG_STATS_GUIDE: Guide = {
  name: 'BG Stats',
  steps: [
    'In BG Stats, open Settings and find Export.',
    'Export all your data, and save BGStatsExport.json on this device.',
    'Choose that file below.',
  ],
  note: 'Brings your plays with their winners, your players and your games. A shared play file (.bgsplay) works too.',
};

const BGG_GUIDE: Guide = {
  name: 'BoardGameGeek',
  steps: [
    'Sign in to the BoardGameGeek website and open your collection.',
    'Download your board games as a CSV file, and save it on this device.',
    'Choose that file below.',
  ],
  note: 'Brings your games with their player range, time and status. This file has no plays.',
};

const GUIDE_OPTIONS = [BG_STATS_GUIDE, BGG_GUIDE].map((guide) => ({
  value: guide,
  label: guide.name,
}));

function Step({ number, text }: { number: number; text: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="min-h-8 min-w-8 items-center justify-center rounded-lg bg-primary-tint px-2">
        <Text font="bold" color="primary">
          {number}
        </Text>
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

/** The steps for getting a file out of each app. The choice does not affect the import. */
export function ImportGuide(): ReactElement {
  const [guide, setGuide] = useState(BG_STATS_GUIDE);
  return (
    <>
      <SegmentedControl label="App" options={GUIDE_OPTIONS} value={guide} onChange={setGuide} />
      <Card className="gap-3">
        {guide.steps.map((text, index) => (
          <Step key={text} number={index + 1} text={text} />
        ))}
        <Divider />
        <Text variant="caption">{guide.note}</Text>
      </Card>
    </>
  );
}
