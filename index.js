import {App} from './App';
import {runOnPhone} from './src/app/runOnPhone';
import {phoneServices} from './src/services/device/native';

runOnPhone(App, phoneServices);
