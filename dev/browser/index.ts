import '@expo/metro-runtime';
import { registerApp } from '@oftentold/mobile/src/application/register-app';
import { parseApiBaseUrl } from '@oftentold/mobile/src/infrastructure/api/api-base-url';
import { TestLogins } from '../app/test-logins';
import { createBrowserServices } from './services/browser-services';
import { TextScaleWrapper } from './text-scale-wrapper';

// The browser tests share one build between servers, so they configure it through localStorage.
const apiBaseUrl = parseApiBaseUrl(
  localStorage.getItem('apiBaseUrl') ?? process.env.EXPO_PUBLIC_API_URL,
);
const WelcomeFooter = localStorage.getItem('areTestLoginsHidden') ? undefined : TestLogins;

registerApp({ ...createBrowserServices(apiBaseUrl), WelcomeFooter }, TextScaleWrapper);
