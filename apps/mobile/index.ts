import './src/lib/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { runBackgroundSync } from './src/backgroundSync';
import { parseApiUrl } from './src/platform/apiUrl';
import { createDeviceServices } from './src/platform/deviceServices';
import { defineBackgroundTask } from './src/platform/backgroundTask';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => createElement(App, { services }));
