import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreenBoundary } from '@/components/error-boundary';
import { backupScreens } from '@/screens/backups';
import { gameScreens } from '@/screens/games';
import { GamesScreen } from '@/screens/games/games-screen';
import { moreScreens } from '@/screens/more';
import { MoreScreen } from '@/screens/more/more-screen';
import { playerScreens } from '@/screens/players';
import { PlayersScreen } from '@/screens/players/players-screen';
import { playScreens } from '@/screens/plays';
import { PlaysScreen } from '@/screens/plays/plays-screen';
import { summaryScreens } from '@/screens/summaries';
import { TonightScreen } from '@/screens/tonight/tonight-screen';
import { transferScreens } from '@/screens/transfer';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderScreenBoundary,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Plays: PlaysScreen,
    Games: GamesScreen,
    Players: PlayersScreen,
    Tonight: TonightScreen,
    More: MoreScreen,
  },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderScreenBoundary,
  screens: {
    Tabs,
    ...playScreens,
    ...gameScreens,
    ...playerScreens,
    ...summaryScreens,
    ...backupScreens,
    ...transferScreens,
    ...moreScreens,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
