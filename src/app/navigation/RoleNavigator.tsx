import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {useProfile} from '../../services/session';
import {
  Column,
  IsTabContext,
  openTab,
  TabNames,
  TABS_SCREEN,
  useIsWide,
} from '../../shared';
import {NavigationRoot} from './NavigationRoot';
import {BottomBar} from './BottomBar';
import {DETACHES_TABS, hideWhenCovered, STACK_OPTIONS} from './covered';
import {NoSuchScreen} from './NoSuchScreen';
import {NO_SUCH_SCREEN, screensFor} from './screensByRole';
import {allTabs, tabsInBar} from './tabs';
import {TopBar} from './TopBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// A browser's Back visits every previous tab; Android's goes to Home, then exits.
const TAB_BACK_BEHAVIOR =
  Platform.OS === 'web' ? 'fullHistory' : 'initialRoute';

function PhoneBar({state, navigation}: BottomTabBarProps): ReactElement | null {
  const {role} = useProfile();
  return useIsWide() ? null : (
    <BottomBar
      tabs={tabsInBar(role, false)}
      current={state.routes[state.index]?.name}
      onOpen={navigation.navigate}
    />
  );
}

interface FrameProps {
  state: NavigationState;
  navigation: {dispatch(action: NavigationAction): void};
  children: ReactNode;
}

/** On a desktop the bar stays above every screen, not only the tabs. */
function Frame({state, navigation, children}: FrameProps): ReactElement {
  const {role} = useProfile();
  const current =
    (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ??
    'Home';
  const handleOpen = useCallback(
    (tab: string) => navigation.dispatch(openTab(tab)),
    [navigation],
  );
  return (
    <Column grow>
      {useIsWide() && (
        <TopBar
          tabs={tabsInBar(role, true)}
          current={current}
          onOpen={handleOpen}
        />
      )}
      {children}
    </Column>
  );
}

const renderPhoneBar = (props: BottomTabBarProps): ReactElement => (
  <PhoneBar {...props} />
);
const renderFrame = (props: FrameProps): ReactElement => <Frame {...props} />;

function RoleTabs(): ReactElement {
  const {inTabs} = screensFor(useProfile().role);
  return (
    <IsTabContext value>
      <Tabs.Navigator
        initialRouteName="Home"
        backBehavior={TAB_BACK_BEHAVIOR}
        detachInactiveScreens={DETACHES_TABS}
        tabBar={renderPhoneBar}
        screenLayout={hideWhenCovered}
        screenOptions={{headerShown: false}}>
        {inTabs.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </IsTabContext>
  );
}

export function RoleNavigator(): ReactElement {
  const {role} = useProfile();
  const wide = useIsWide();
  const {onStack, addresses} = screensFor(role);
  const tabNames = useMemo(
    () => ({all: allTabs(role), inBar: tabsInBar(role, wide)}),
    [role, wide],
  );

  return (
    <TabNames value={tabNames}>
      <NavigationRoot addresses={addresses}>
        <Stack.Navigator
          layout={renderFrame}
          screenOptions={STACK_OPTIONS}
          screenLayout={hideWhenCovered}>
          <Stack.Screen name={TABS_SCREEN} component={RoleTabs} />
          {onStack.map(({name, component}) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          <Stack.Screen name={NO_SUCH_SCREEN} component={NoSuchScreen} />
        </Stack.Navigator>
      </NavigationRoot>
    </TabNames>
  );
}
