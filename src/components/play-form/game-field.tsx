import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { GamePickerSheet } from '@/components/games/game-picker-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { GameCover } from '@/components/ui/game-cover';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RESULT_MODE_LABELS, toOptions } from '@/lib/labels';
import type { Game } from '@/schemas/game';

import { FieldSection } from './field-section';
import { findUnscoredPlayerId, setGame, setResultMode } from './form-actions';
import { usePlayForm } from './form-context';

/** With large text, "Change" wraps below the name to leave it this much room. */
const MIN_NAME_WIDTH = 110;

function SuggestedGames({
  games,
  onPick,
}: {
  games: Game[];
  onPick: (game: Game) => void;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-3"
      contentContainerClassName="gap-2.5 px-3"
    >
      {games.map((game) => (
        <Touchable
          key={game.id}
          aria-label={game.name}
          onPress={() => onPick(game)}
          className="w-[84px] gap-1"
        >
          <GameCover game={game} size={84} />
          <Text
            variant="caption"
            font="medium"
            color="foreground"
            numberOfLines={1}
            className="text-center"
          >
            {game.name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export function GameField(): ReactElement {
  const { form, suggestions, editScore } = usePlayForm();
  const [game, resultMode] = useWatch({ control: form.control, name: ['game', 'resultMode'] });
  const { errors } = useFormState({ control: form.control, name: 'game' });
  const [openSheet, setOpenSheet] = useState<'game' | 'resultMode' | null>(null);
  const { fontScale } = useWindowDimensions();
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(sheet: 'game' | 'resultMode'): void {
    editScore(null);
    setOpenSheet(sheet);
  }

  function pickSuggestedGame(suggestedGame: Game): void {
    setGame(form, suggestedGame);
    editScore(findUnscoredPlayerId(form.getValues()));
  }

  return (
    <FieldSection name="game">
      {game ? (
        <Card className="flex-row flex-wrap items-center justify-end gap-x-3 p-2 pr-3">
          <GameCover game={game} size={52} />
          <Touchable
            aria-label={`${game.name}, ${RESULT_MODE_LABELS[resultMode]}. Change scoring`}
            onPress={() => showSheet('resultMode')}
            className="grow basis-0 justify-center"
            style={{ minWidth: MIN_NAME_WIDTH * fontScale }}
          >
            <Text variant="large" font="display" numberOfLines={2}>
              {game.name}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text variant="caption" className="shrink">
                {RESULT_MODE_LABELS[resultMode]}
              </Text>
              <Icon icon={ChevronDown} size={14} color="muted" />
            </View>
          </Touchable>
          <Button
            label="Change"
            aria-label="Change game"
            variant="link"
            onPress={() => showSheet('game')}
          />
        </Card>
      ) : (
        <Card className="gap-3 overflow-hidden p-3">
          <Text variant="label">Game</Text>
          {suggestions.games.length > 0 && (
            <SuggestedGames games={suggestions.games} onPick={pickSuggestedGame} />
          )}
          <Button
            label="Find or add a game"
            icon={Search}
            variant="tinted"
            size="compact"
            onPress={() => showSheet('game')}
          />
        </Card>
      )}
      <FieldMessage message={errors.game?.message} />

      {openSheet === 'game' && (
        <GamePickerSheet
          canAdd
          onPick={(pickedGame) => setGame(form, pickedGame)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'resultMode' && (
        <OptionSheet
          label="Scoring for this play"
          options={toOptions(RESULT_MODE_LABELS)}
          value={resultMode}
          onChange={(pickedMode) => setResultMode(form, pickedMode)}
          onClose={closeSheet}
        />
      )}
    </FieldSection>
  );
}
