import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { createServerServices } from './src/services/serverServices';

const services = { ...createDeviceServices(), ...createServerServices() };

registerRootComponent(() => createElement(SafeAreaProvider, null, createElement(App, { services })));
