import type { ReactElement } from 'react';
import { AppStack } from './app-stack';
import { SessionGuard } from './session-guard';

export function OnboardingLayout(): ReactElement {
  return (
    <SessionGuard>
      <AppStack />
    </SessionGuard>
  );
}
