import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BackupReminder } from '@/components/backups/backup-reminder';
import { Button } from '@/components/ui/button';
import type { ListedPlay } from '@/schemas/play';

import { DraftBanner } from './draft-banner';
import { LatestPlayCard } from './latest-play-card';
import { PlayFilters, type FilterSelection } from './play-filters';
import { PlayList } from './play-list';

/** The list of the Plays tab, under its notices, the latest play and the filters. */
export function PlayFeed({ latestPlay }: { latestPlay: ListedPlay | undefined }): ReactElement {
  const [selection, setSelection] = useState<FilterSelection>({});
  const { searchText, game, player, includesVoided } = selection;
  const isNarrowed = searchText !== undefined || game !== undefined || player !== undefined;

  return (
    <PlayList
      filter={{
        searchText: searchText?.trim() || undefined,
        gameId: game?.id,
        playerId: player?.id,
        includesVoided,
      }}
      header={
        <View className="gap-2">
          {!isNarrowed && <DraftBanner />}
          {!isNarrowed && latestPlay && <LatestPlayCard play={latestPlay} />}
          {!isNarrowed && <BackupReminder />}
          <PlayFilters selection={selection} onChange={setSelection} />
        </View>
      }
      emptyAction={
        isNarrowed ? (
          <Button label="Clear filters" variant="outline" onPress={() => setSelection({})} />
        ) : (
          <Button
            label="Show voided plays"
            variant="outline"
            onPress={() => setSelection({ includesVoided: true })}
          />
        )
      }
    />
  );
}
