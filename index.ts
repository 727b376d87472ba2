import { registerApp } from '@/register-app';
import { createNativeServices } from '@/services/native/native-services';
import { reloadOnTimeZoneChange } from '@/services/native/time-zone-reload';

reloadOnTimeZoneChange();
registerApp(createNativeServices());
