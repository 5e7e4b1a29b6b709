import { registerApp } from './src/application/register-app';
import { parseApiBaseUrl } from './src/infrastructure/api/api-base-url';
import { initializeMonitoring } from './src/infrastructure/monitoring/monitoring';
import { createNativeServices } from './src/infrastructure/platform/native/native-services';

initializeMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerApp(createNativeServices(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL)));
