import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { PlayerAvatar } from '@/components/ui/player-avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { canToggleWinner, computeWinnerIds } from '@/lib/plays/form-winners';
import { isScoreMode } from '@/lib/winners';

import { togglePlayer, toggleWinner } from './form-actions';
import { usePlayForm } from './form-context';
import { ScoreInput, type ScoreInputProps } from './score-input';

export const ParticipantRow = memo(function ParticipantRow(props: ScoreInputProps): ReactElement {
  const { playerId, nickname } = props;
  const { form, scroller, editedPlayer, editScore } = usePlayForm();
  const { errors } = useFormState({ control: form.control, name: `scoreTexts.${playerId}` });
  const { hasScore, isWinner, isToggleable } = useWatch({
    control: form.control,
    compute: (values) => ({
      hasScore: isScoreMode(values.resultMode),
      isWinner: computeWinnerIds(values).includes(playerId),
      isToggleable: canToggleWinner(values, playerId),
    }),
  });
  const winnerColor = isWinner ? 'winner' : 'muted';

  function removePlayer(): void {
    if (editedPlayer.getId() === playerId) editScore(null);
    togglePlayer(form, { id: playerId, nickname });
  }

  return (
    <View
      ref={scroller.registerField(`scoreTexts.${playerId}`)}
      collapsable={false}
      className={clsx('gap-1 px-2 py-1.5', isWinner && 'bg-winner-tint')}
    >
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`Remove ${nickname}`}
          onPress={removePlayer}
          className="items-center justify-center"
        >
          <PlayerAvatar playerId={playerId} nickname={nickname} />
          <View className="absolute bottom-0.5 right-0 rounded-full border border-border bg-card p-0.5">
            <Icon icon={X} size={11} color="muted" />
          </View>
        </Touchable>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text font="semibold" numberOfLines={1} className="shrink">
            {nickname}
          </Text>
          {isToggleable && (
            <Touchable
              role="checkbox"
              aria-checked={isWinner}
              aria-label={`${nickname} won`}
              onPress={() => toggleWinner(form, playerId)}
              className="justify-center px-1"
            >
              <IconText
                icon={isWinner ? SquareCheck : Square}
                iconColor={winnerColor}
                color={winnerColor}
                font="semibold"
              >
                Winner
              </IconText>
            </Touchable>
          )}
          {!isToggleable && isWinner && (
            <IconText icon={Crown} iconColor="winner" color="winner" font="semibold">
              Winner
            </IconText>
          )}
        </View>
        {hasScore && <ScoreInput {...props} />}
      </View>
      <FieldMessage message={errors.scoreTexts?.[playerId]?.message} />
    </View>
  );
});
