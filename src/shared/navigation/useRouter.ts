import {
  CommonActions,
  StackActions,
  useFocusEffect,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import {createContext, useCallback, useContext, useMemo} from 'react';
import {useTranslator} from '../../i18n';
import {setPageTitle} from '../utils/browserPage';
import {dotted} from '../utils/text.utils';
import type {NoParams, ScreenName} from './screens';

export const TABS_SCREEN = 'Tabs';

/** The user's tab screens, and those of them that the bar shows at this width. */
export const TabNames = createContext<{
  all: readonly string[];
  inBar: readonly string[];
}>({all: [], inBar: []});

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: NoParams extends ScreenParams[Name]
    ? [ScreenParams[Name]?]
    : [ScreenParams[Name]]
) => void;

export interface Router {
  openScreen: Open;
  /** Opens a screen in place of this one, so that Back skips it. */
  replaceScreen: Open;
  goBack(): void;
  /** Changes this screen's params, such as a filter that should survive a reload. */
  setParams(params: Record<string, string | undefined>): void;
}

export function openTab(name: string, params?: object): NavigationAction {
  return StackActions.popTo(TABS_SCREEN, {screen: name, params});
}

// Not derived from `useRoute`, whose callers all re-render when `openTab` changes the parent route.
export const IsTabContext = createContext(false);

export function useIsTab(): boolean {
  return useContext(IsTabContext);
}

/** Opens any screen by name, whether or not it is one of this user's tabs. */
export function useRouter(): Router {
  const navigation = useNavigation();
  const tabs = useContext(TabNames).all;
  const onTab = useIsTab();

  return useMemo(() => {
    const opener =
      (onStack: typeof StackActions.push | typeof StackActions.replace) =>
      (name: string, params?: object): void =>
        navigation.dispatch(
          tabs.includes(name) ? openTab(name, params) : onStack(name, params),
        );
    const pushScreen = opener(StackActions.push);
    // On a phone the screen still receives taps during the transition, after it has lost focus.
    function pushIfFocused(name: string, params?: object): void {
      if (navigation.isFocused()) {
        pushScreen(name, params);
      }
    }
    return {
      openScreen: pushIfFocused as Open,
      replaceScreen: opener(
        onTab ? StackActions.push : StackActions.replace,
      ) as Open,
      goBack: () =>
        navigation.dispatch(
          navigation.canGoBack() ? CommonActions.goBack() : openTab('Home'),
        ),
      setParams: params => navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation, tabs, onTab]);
}

/** Sets the browser's page title while the screen is focused. */
export function useScreenTitle(title: string): void {
  const appName = useTranslator().t('common.appName');
  const pageTitle = dotted(title !== appName && title, appName);
  useFocusEffect(useCallback(() => setPageTitle(pageTitle), [pageTitle]));
}
