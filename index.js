import {AppRegistry} from 'react-native';
import {App} from './App';
import app from './app.json';
import {phoneServices} from './src/services/device/native';

let services;

// The native project gives the server's address as a prop of the root view.
function PumpSetu({serverUrl}) {
  services ??= phoneServices(serverUrl);
  return <App services={services} />;
}

AppRegistry.registerComponent(app.name, () => PumpSetu);
