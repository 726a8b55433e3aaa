import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { logUncaughtErrors } from '@/services/device/logUncaughtErrors';

logUncaughtErrors();
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
