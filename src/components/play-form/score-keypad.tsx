import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler, Platform, View, type PressableProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { useEditedPlayerMatch } from './edited-player';
import { setField } from './form-actions';
import { usePlayForm } from './form-context';

const KEY_BACKGROUNDS = { digit: 'bg-card', operator: 'bg-background', primary: 'bg-primary' };

interface KeyProps extends PressableProps {
  content: string | LucideIcon;
  kind?: keyof typeof KEY_BACKGROUNDS;
}

function Key({ content, kind = 'operator', ...props }: KeyProps): ReactElement {
  return (
    <Touchable
      className={clsx('h-12 flex-1 items-center justify-center rounded-xl', KEY_BACKGROUNDS[kind])}
      {...props}
    >
      {typeof content === 'string' ? (
        <Text
          variant={kind === 'primary' ? 'body' : 'heading'}
          font="semibold"
          color={kind === 'primary' ? 'primary-foreground' : 'foreground'}
          maxFontSizeMultiplier={1.4}
        >
          {content}
        </Text>
      ) : (
        <Icon icon={content} />
      )}
    </Touchable>
  );
}

function NextKey(): ReactElement {
  const { form, editedPlayer, editScore } = usePlayForm();
  const players = useWatch({ control: form.control, name: 'players' });
  const getNextId = (playerId: string | null): string | null =>
    players[players.findIndex(({ id }) => id === playerId) + 1]?.id ?? null;
  const hasNextPlayer = useEditedPlayerMatch(editedPlayer, (id) => getNextId(id) !== null);
  return (
    <Key
      kind="primary"
      content={hasNextPlayer ? 'Next' : 'Done'}
      onPress={() => editScore(getNextId(editedPlayer.getId()))}
    />
  );
}

/** The iOS number pad has neither a minus key nor a Next key. */
export function ScoreKeypad({ isBesideForm }: { isBesideForm: boolean }): ReactElement {
  const { form, editedPlayer, editScore } = usePlayForm();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      editScore(null);
      return true;
    });
    return () => subscription.remove();
  }, [editScore]);

  function updateText(getNewText: (text: string) => string): void {
    const playerId = editedPlayer.getId();
    if (playerId === null) return;
    const name = `scoreTexts.${playerId}` as const;
    setField(form, name, getNewText(form.getValues(name) ?? ''));
  }

  const appendText = (suffix: string): void => updateText((text) => text + suffix);
  const renderDigits = (digits: string): ReactElement[] =>
    Array.from(digits, (digit) => (
      <Key key={digit} kind="digit" content={digit} onPress={() => appendText(digit)} />
    ));

  return (
    <View
      role="group"
      aria-label="Score keypad"
      className={clsx(
        'w-full gap-1.5 rounded-t-2xl bg-secondary p-2',
        isBesideForm ? 'max-w-[340px] self-end' : 'max-w-[560px] self-center',
      )}
      style={{ paddingBottom: Math.max(insets.bottom, 8), marginRight: insets.right }}
    >
      <View className="flex-row gap-1.5">
        {renderDigits('123')}
        <Key
          content={Delete}
          aria-label="Delete"
          onPress={() => updateText((text) => text.slice(0, -1))}
          onLongPress={() => updateText(() => '')}
        />
      </View>
      <View className="flex-row gap-1.5">
        {renderDigits('456')}
        <Key content="−" aria-label="Minus" onPress={() => appendText('-')} />
      </View>
      <View className="flex-row gap-1.5">
        {renderDigits('789')}
        <Key content="+" aria-label="Plus" onPress={() => appendText('+')} />
      </View>
      <View className="flex-row gap-1.5">
        <Key content="." aria-label="Decimal point" onPress={() => appendText('.')} />
        {renderDigits('0')}
        <Key content={ChevronDown} aria-label="Hide keypad" onPress={() => editScore(null)} />
        <NextKey />
      </View>
    </View>
  );
}
