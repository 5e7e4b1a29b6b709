import type { ReactElement } from 'react';
import { MiniPlayerLayout } from '../features/playback/mini-player-layout';
import { PlaybackProvider } from '../features/playback/playback-provider';
import { DraftRecovery } from '../features/recording/draft-recovery';
import { SheetProvider } from '../shared/components';
import { ScreenStack } from './app-stack';
import { FamilyGuard } from './family-guard';
import { SessionGuard } from './session-guard';

export function FamilyLayout(): ReactElement {
  return (
    <SessionGuard>
      <FamilyGuard>
        <PlaybackProvider>
          <SheetProvider>
            <MiniPlayerLayout>
              <ScreenStack />
            </MiniPlayerLayout>
          </SheetProvider>
          <DraftRecovery />
        </PlaybackProvider>
      </FamilyGuard>
    </SessionGuard>
  );
}
