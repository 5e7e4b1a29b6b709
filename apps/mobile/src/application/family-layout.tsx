import type { ReactElement } from 'react';
import { MiniPlayerLayout } from '../features/playback/mini-player-layout';
import { PlaybackProvider } from '../features/playback/playback-provider';
import { DraftRecovery } from '../features/recording/draft-recovery';
import { AppStack } from './app-stack';
import { FamilyGuard } from './family-guard';
import { SessionGuard } from './session-guard';

export function FamilyLayout(): ReactElement {
  return (
    <SessionGuard>
      <FamilyGuard>
        <PlaybackProvider>
          <MiniPlayerLayout>
            <AppStack />
          </MiniPlayerLayout>
          <DraftRecovery />
        </PlaybackProvider>
      </FamilyGuard>
    </SessionGuard>
  );
}
