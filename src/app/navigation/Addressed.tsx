import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {useWording} from '../../i18n';
import {dotted, setPageLanguage} from '../../shared';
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

interface AddressedProps {
  addresses: Addresses;
  children: ReactNode;
}

/** Holds a navigator and, in a browser, keeps the address, title and language in step with it. */
export function Addressed({addresses, children}: AddressedProps): ReactElement {
  const {t, language} = useWording();
  const appName = t('common.appName');

  useEffect(() => setPageLanguage(language), [language]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={{
        enabled: IN_BROWSER,
        prefixes: [],
        config: {...addresses, path: 'app'},
      }}
      documentTitle={{
        formatter: options =>
          dotted(options?.title !== appName && options?.title, appName),
      }}>
      {children}
    </NavigationContainer>
  );
}
