import '@expo/metro-runtime';

import { createDeviceServices } from '@/device/create-device-services';
import { registerApp } from '@/register-app';

registerApp(createDeviceServices());
