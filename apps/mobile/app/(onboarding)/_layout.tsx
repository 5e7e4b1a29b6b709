export { OnboardingLayout as default } from '../../src/application/onboarding-layout';
