import './src/lib/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { parseApiUrl } from './src/platform/apiUrl';
import { createDeviceServices } from './src/platform/deviceServices';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
