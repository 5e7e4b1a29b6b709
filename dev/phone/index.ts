import { registerApp } from '@oftentold/mobile/src/application/register-app';
import { parseApiBaseUrl } from '@oftentold/mobile/src/infrastructure/api/api-base-url';
import { createNativeServices } from '@oftentold/mobile/src/infrastructure/platform/native/native-services';
import Constants from 'expo-constants';
import { createFakeBillingServices } from '../app/fake-billing-services';
import { TestLogins } from '../app/test-logins';

// The API runs on the machine that serves this bundle, so the phone reaches both at one address.
const [hostname] = Constants.expoConfig?.hostUri?.split(':') ?? ['localhost'];
const services = createNativeServices(
  parseApiBaseUrl(
    process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  ),
);

registerApp({ ...services, ...createFakeBillingServices(services), WelcomeFooter: TestLogins });
