import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenScrollView, ScreenSection } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { useConfirm } from '@/contexts/confirm-context';
import { usePlatform } from '@/contexts/platform-context';
import type { LedgerMutation } from '@/hooks/use-ledger-mutation';
import { getUserMessage } from '@/lib/errors';
import { getPlayerRangeWarning } from '@/lib/plays/form-values';
import type { PlayFormValues } from '@/schemas/play-form';
import type { PlaySuggestions } from '@/services/plays/get-play-suggestions';

import { DetailFields } from './detail-fields';
import { createEditedPlayerStore, useEditedPlayerMatch } from './edited-player';
import { findUnscoredPlayerId, pauseFormTimer } from './form-actions';
import { PlayFormContext } from './form-context';
import { GameField } from './game-field';
import { OutcomeField } from './outcome-field';
import { PlayersField } from './players-field';
import { ScoreKeypad } from './score-keypad';
import { useFieldScroller } from './use-field-scroller';

export const FORM_SKELETON_HEIGHTS = [70, 220, 72, 72];

const FIELD_ORDER = [
  'game',
  'players',
  'coopOutcome',
  'durationText',
  'location',
  'notes',
  'reason',
] as const;

interface PlayFormProps extends PropsWithChildren {
  title: string;
  form: UseFormReturn<PlayFormValues>;
  suggestions: PlaySuggestions;
  /** The play's values before a correction. Absent for a new play. */
  originalValues?: PlayFormValues;
  /** A warning above the first field. */
  notice?: string;
  saveMutation: LedgerMutation<PlayFormValues>;
}

/** The form of a new play and of a correction. `children` follow the last field. */
export function PlayForm({
  title,
  form,
  suggestions,
  originalValues,
  notice,
  saveMutation,
  children,
}: PlayFormProps): ReactElement {
  const { getCurrentTime } = usePlatform();
  const requestConfirmation = useConfirm();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const insets = useSafeAreaInsets();
  const scroller = useFieldScroller();
  const { scrollViewProps, setContentView } = scroller;
  const [editedPlayer] = useState(() =>
    createEditedPlayerStore(findUnscoredPlayerId(form.getValues())),
  );
  const isKeypadOpen = useEditedPlayerMatch(editedPlayer, (playerId) => playerId !== null);

  const editScore = useCallback(
    (playerId: string | null) => {
      editedPlayer.setId(playerId);
      scroller.followField(playerId && `scoreTexts.${playerId}`);
    },
    [editedPlayer, scroller],
  );
  const context = useMemo(
    () => ({ form, suggestions, scroller, editedPlayer, editScore }),
    [form, suggestions, scroller, editedPlayer, editScore],
  );

  function showFirstError(errors: FieldErrors<PlayFormValues>): void {
    const invalidPlayer = form.getValues('players').find(({ id }) => errors.scoreTexts?.[id]);
    if (invalidPlayer && !errors.game) return editScore(invalidPlayer.id);
    editScore(null);
    scroller.followField(FIELD_ORDER.find((name) => errors[name]) ?? null);
  }

  async function saveValidValues(values: PlayFormValues): Promise<void> {
    const warning = getPlayerRangeWarning(values);
    const isAccepted =
      !warning ||
      (originalValues && warning === getPlayerRangeWarning(originalValues)) ||
      (await requestConfirmation({
        title: 'Unusual player count',
        message: warning,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Keep editing',
      }));
    if (isAccepted) saveMutation.mutate(values);
  }

  function submitForm(): void {
    pauseFormTimer(form, getCurrentTime());
    void form.handleSubmit(saveValidValues, showFirstError)();
  }

  const isKeypadBesideForm = isLandscape && isKeypadOpen;
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;
  return (
    <PlayFormContext value={context}>
      <ScreenHeader
        title={title}
        leading={<CloseButton />}
        trailing={<Button label="Save" size="compact" disabled={isSaving} onPress={submitForm} />}
      />
      {saveMutation.error && (
        <ScreenSection className="pb-3">
          <Banner tone="error" title="Not saved" message={getUserMessage(saveMutation.error)} />
        </ScreenSection>
      )}
      <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
        <ScreenScrollView
          {...scrollViewProps}
          sidePadding={isKeypadBesideForm ? insets.left + 16 : undefined}
        >
          <View ref={setContentView} collapsable={false} className="gap-3">
            {notice ? <Banner tone="warning" title={notice} /> : null}
            <GameField />
            <PlayersField />
            <OutcomeField />
            <DetailFields isCorrection={originalValues !== undefined} />
            {children}
          </View>
        </ScreenScrollView>
        {isKeypadOpen && <ScoreKeypad isBesideForm={isLandscape} />}
      </View>
    </PlayFormContext>
  );
}
