import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { formatNumber } from '@/lib/format-values';
import { parseScore } from '@/lib/score';

import { useEditedPlayerMatch } from './edited-player';
import { setField } from './form-actions';
import { usePlayForm } from './form-context';

const CHARACTER_WIDTH = 11;
const PADDING = 28;
const MIN_WIDTH = 76;
const MAX_WIDTH_FRACTION = 0.42;

export interface ScoreInputProps {
  playerId: string;
  nickname: string;
}

/** A real text input, so hardware keyboards and pasting work, with the keypad as its keyboard. */
export function ScoreInput({ playerId, nickname }: ScoreInputProps): ReactElement {
  const { form, editedPlayer, editScore } = usePlayForm();
  const isEdited = useEditedPlayerMatch(editedPlayer, (editedId) => editedId === playerId);
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const name = `scoreTexts.${playerId}` as const;
  const text = useWatch({ control: form.control, name }) ?? '';

  useEffect(() => {
    if (isEdited) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isEdited]);

  function openKeypad(): void {
    // Android keeps the previous field's system keyboard open, where it would cover the keypad.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    editScore(playerId);
  }

  const score = parseScore(text);
  const isSum = /\d[.,]?\s*[+-]/.test(text);
  const total = isSum && score.status === 'valid' ? score.value : null;
  const shownText = isEdited || total === null ? text : String(total);
  const textWidth = shownText.length * CHARACTER_WIDTH * fontScale + PADDING;

  return (
    <View className="flex-row items-center gap-2">
      {isEdited && total !== null && <Text variant="caption">= {formatNumber(total)}</Text>}
      <TextInput
        ref={inputRef}
        aria-label={`Score for ${nickname}`}
        value={shownText}
        onChangeText={(newText) => setField(form, name, newText)}
        onFocus={openKeypad}
        // Any inputMode would override this and open the system keyboard.
        showSoftInputOnFocus={false}
        // An iPad's shortcut bar would cover the keypad's last row.
        disableKeyboardShortcuts
        // The keypad always types at the end.
        caretHidden
        autoCorrect={false}
        placeholder="–"
        placeholderTextColor={colors.muted}
        className={clsx(
          'min-h-11 rounded-xl border-2 px-3 py-0 text-right font-semibold text-[1.0625rem] text-foreground outline-none',
          isEdited ? 'border-primary bg-card' : 'border-transparent bg-secondary',
        )}
        style={{
          width: Math.min(Math.max(MIN_WIDTH, textWidth), windowWidth * MAX_WIDTH_FRACTION),
        }}
      />
    </View>
  );
}
