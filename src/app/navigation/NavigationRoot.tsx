import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {useTranslator} from '../../i18n';
import {setPageLanguage} from '../../shared';
import {Colors} from '../../theme';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: Colors.primary,
    background: Colors.page,
  },
};
const IN_BROWSER = Platform.OS === 'web';

export type Addresses = NonNullable<LinkingOptions<ParamListBase>['config']>;

interface NavigationRootProps {
  addresses: Addresses;
  children: ReactNode;
}

/** Holds a navigator and, in a browser, synchronizes the URL and the page's language. */
export function NavigationRoot({
  addresses,
  children,
}: NavigationRootProps): ReactElement {
  const {language} = useTranslator();

  useEffect(() => setPageLanguage(language), [language]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={{
        enabled: IN_BROWSER,
        prefixes: [],
        config: {...addresses, path: 'app'},
      }}
      documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
