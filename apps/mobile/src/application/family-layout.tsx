import type { ReactElement } from 'react';
import { AppStack } from './app-stack';
import { FamilyGuard } from './family-guard';
import { SessionGuard } from './session-guard';

export function FamilyLayout(): ReactElement {
  return (
    <SessionGuard>
      <FamilyGuard>
        <AppStack />
      </FamilyGuard>
    </SessionGuard>
  );
}
