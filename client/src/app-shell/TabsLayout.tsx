import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Motorbike from 'lucide-react-native/icons/motorbike';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ActiveRideBar } from '../features/record/ActiveRideBar';
import { ActiveRideHost } from '../features/record/ActiveRideHost';

const TABS = [
  { name: 'index', label: 'Feed', icon: House },
  { name: 'record', label: 'Record', icon: CircleDot },
  { name: 'discover', label: 'Discover', icon: Compass },
  { name: 'garage', label: 'Garage', icon: Motorbike },
  { name: 'profile', label: 'Profile', icon: User },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'muted';

        function selectTab() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-accentTint' : 'bg-card'}`}
            >
              <Icon icon={tab.icon} size={22} color={color} />
            </View>
            <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function renderBottomBars(props: BottomTabBarProps) {
  const isRecordTab = props.state.routes[props.state.index]?.name === 'record';
  return (
    <>
      {!isRecordTab && <ActiveRideBar />}
      <TabBar {...props} />
    </>
  );
}

export function TabsLayout() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderBottomBars}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <ActiveRideHost />
    </>
  );
}
