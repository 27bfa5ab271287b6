import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
