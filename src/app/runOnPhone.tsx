import {once} from 'lodash-es';
import type {ComponentType, ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import type {Services} from '../services/services';

interface RootProps {
  /** Set by the native project as an initial prop of the root view. */
  serverUrl: string;
}

export function runOnPhone(
  App: ComponentType<{services: Services}>,
  createServices: (serverUrl: string) => Services,
): void {
  const getServices = once(createServices);

  function Root({serverUrl}: RootProps): ReactElement {
    return <App services={getServices(serverUrl)} />;
  }

  AppRegistry.registerComponent('PumpSetu', () => Root);
}
