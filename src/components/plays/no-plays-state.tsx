import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGameCount } from '@/hooks/use-game-list';

import { DraftBanner } from './draft-banner';

export function NoPlaysState(): ReactElement {
  const navigation = useAppNavigation();
  const { data: gameCount } = useGameCount();
  return (
    <ScreenScrollView className="justify-center">
      <DraftBanner />
      <EmptyState
        isIllustrated
        icon={Dices}
        title="No plays yet"
        message={'Who played, who won and where.\nEvery game night, kept on this device.'}
      >
        <Button
          label="Record a play"
          icon={Plus}
          onPress={() => navigation.navigate('RecordPlay')}
        />
        {gameCount === 0 && (
          <Button
            label="Add a game"
            variant="outline"
            onPress={() => navigation.navigate('GameEdit')}
          />
        )}
        <View>
          <Button
            label="Import from BG Stats or BoardGameGeek"
            variant="link"
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            label="Restore a backup"
            variant="link"
            onPress={() => navigation.navigate('Backups')}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}
