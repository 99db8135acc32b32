import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Dices from 'lucide-react-native/icons/dices';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SlidingPill } from '@/components/ui/sliding-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const TAB_ICONS: Record<string, LucideIcon> = {
  Plays: Trophy,
  Games: Dices,
  Players: Users,
  Tonight: MoonStar,
  More: Ellipsis,
};

// iOS has no trait for `tab` or `tablist`. VoiceOver announces the children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      className="border-t border-border bg-card pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View {...TAB_LIST_PROPS} className="w-full max-w-[560px] flex-row self-center">
        <SlidingPill selectedIndex={state.index} slotCount={state.routes.length}>
          <View className="h-[30px] w-14 self-center rounded-full bg-primary-tint" />
        </SlidingPill>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center gap-0.5"
            >
              <View className="h-[30px] justify-center">
                <Icon icon={TAB_ICONS[route.name] ?? Ellipsis} size={22} color={color} />
              </View>
              <Text
                variant="unsized"
                font={isSelected ? 'semibold' : 'regular'}
                color={color}
                maxFontSizeMultiplier={1.2}
                className="text-[12px]"
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
