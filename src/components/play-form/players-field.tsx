import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { formatPlayerRange, joinDetails } from '@/lib/format-values';
import { getPlayerRangeWarning } from '@/lib/plays/form-values';
import { findBestScorers } from '@/lib/plays/form-winners';

import { FieldSection } from './field-section';
import { usePlayForm } from './form-context';
import { ParticipantRow } from './participant-row';
import { PlayerSuggestions } from './player-suggestions';

export function PlayersField(): ReactElement {
  const { control } = usePlayForm().form;
  const [game, players] = useWatch({ control, name: ['game', 'players'] });
  const isTied = useWatch({
    control,
    compute: (values) => (findBestScorers(values)?.playerIds.length ?? 0) > 1,
  });
  const { errors } = useFormState({ control, name: 'players' });

  return (
    <>
      <SectionHeader
        variant="label"
        title="Players"
        detail={joinDetails(
          players.length > 0 && String(players.length),
          game && `game takes ${formatPlayerRange(game)}`,
        )}
      />
      <FieldSection name="players">
        {players.length > 0 && (
          <RowGroup>
            {players.map(({ id, nickname }) => (
              <ParticipantRow key={id} playerId={id} nickname={nickname} />
            ))}
          </RowGroup>
        )}
        {isTied && <Text variant="caption">It’s a tie. Untick anyone who lost the tie-break.</Text>}
        <PlayerSuggestions players={players} />
        <FieldMessage message={errors.players?.message} />
        <FieldMessage tone="warning" message={getPlayerRangeWarning({ game, players })} />
      </FieldSection>
    </>
  );
}
