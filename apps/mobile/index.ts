import { registerApp } from './src/application/register-app';
import { parseApiBaseUrl } from './src/infrastructure/api/api-base-url';
import { createNativeServices } from './src/infrastructure/platform/native/native-services';

registerApp(createNativeServices(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL)));
