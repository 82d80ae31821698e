import {can, type Role} from '@pumpsetu/domain';
import {memoize, partition} from 'lodash-es';
import type {ComponentType, ReactElement} from 'react';
import {TABS_SCREEN, type ScreenRoute} from '../../shared';
import type {Addresses} from './NavigationRoot';
import {ALL_SCREENS} from './allScreens';
import {allTabs} from './tabs';

export const NO_SUCH_SCREEN = 'NoSuchScreen';

interface Mounted {
  name: string;
  path: string;
  component(props: {route: {params?: object}}): ReactElement;
}

interface RoleScreens {
  inTabs: Mounted[];
  onStack: Mounted[];
  addresses: Addresses;
}

function withParamsAsProps(
  Content: ComponentType<object>,
): Mounted['component'] {
  return function RoutedScreen({route}) {
    return <Content {...route.params} />;
  };
}

function pathsOf(screens: Mounted[]): Record<string, string> {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

/** A role's navigator holds only the screens that the role may open. */
export const screensFor = memoize((role: Role): RoleScreens => {
  const tabs: string[] = allTabs(role);
  const allowed = (
    Object.entries(ALL_SCREENS) as [string, ScreenRoute<object>][]
  )
    .filter(([, {permission}]) => can(role, permission))
    .map(([name, {path, component}]) => ({
      name,
      path,
      component: withParamsAsProps(component),
    }));
  const [inTabs, onStack] = partition(allowed, ({name}) => tabs.includes(name));

  const screens = {
    [TABS_SCREEN]: {screens: pathsOf(inTabs)},
    ...pathsOf(onStack),
    [NO_SUCH_SCREEN]: '*',
  };
  return {
    inTabs,
    onStack,
    addresses: {initialRouteName: TABS_SCREEN, screens} as Addresses,
  };
});
