import { registerApp } from '@/register-app';
import { createNativeServices } from '@/services/native/native-services';

registerApp(createNativeServices());
