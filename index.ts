import { createDeviceServices } from '@/adapters/createDeviceServices';
import { registerApp } from '@/bootstrap/registerApp';

registerApp(createDeviceServices());
