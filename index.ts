import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { createDeviceServices } from '@/device/create-device-services';

registerRootComponent(createApp(createDeviceServices()));
