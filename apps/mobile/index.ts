import './src/lib/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { checkInbox } from './src/features/notifications/delivery';
import { parseApiUrl } from './src/platform/apiUrl';
import { createDeviceServices } from './src/platform/deviceServices';
import { defineInboxTask } from './src/platform/inboxTask';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

defineInboxTask(() => checkInbox(services));
registerRootComponent(() => createElement(App, { services }));
