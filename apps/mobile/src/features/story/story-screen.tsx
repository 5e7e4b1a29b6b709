import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Screen,
  StackHeader,
  TITLE_SCROLL_OFFSET,
  useIsScrolled,
} from '../../shared/components';
import { AttachmentPickerSheet } from '../attachments/attachment-picker-sheet';
import { useImageSource } from '../attachments/use-image-source';
import { PlayerControls } from '../playback/player-controls';
import { VideoFrame } from '../playback/video-frame';
import { type StoryEditorName, StoryEditors } from './editing/story-editors';
import { EditMenuButton } from './reader/edit-menu-button';
import { PlayerDock } from './reader/player-dock';
import { StoryMenuButton } from './reader/story-menu-button';
import { StoryReader } from './reader/story-reader';
import { StoryLoader } from './story-loader';
import { t } from './story-text';
import { useRefreshAfterProcessing } from './use-refresh-after-processing';
import { isStoryPlayable, useStoryTrack } from './use-story-track';

export function StoryScreen(): ReactElement {
  return <StoryLoader>{(story) => <StoryContent key={story.id} story={story} />}</StoryLoader>;
}

function StoryContent({ story }: { story: Story }): ReactElement {
  const track = useStoryTrack(story);
  const [openEditorName, setOpenEditorName] = useState<StoryEditorName | null>(null);
  const [isAttaching, setIsAttaching] = useState(false);
  const { isScrolled, onScroll } = useIsScrolled(TITLE_SCROLL_OFFSET);
  const { waveform, poster } = story.media;
  const posterSource = useImageSource(poster);
  const openAttachmentPicker = (): void => setIsAttaching(true);
  useRefreshAfterProcessing(useMemo(() => [story], [story]));

  const actions = (
    <>
      <EditMenuButton story={story} onEdit={setOpenEditorName} />
      <StoryMenuButton story={story} />
    </>
  );

  return (
    <Screen
      header={<StackHeader barTitle={isScrolled ? track.title : undefined} actions={actions} />}
      isScrollable={false}
      hasGutter={false}
      contentStyle={styles.content}
    >
      {story.mediaType === 'video' && isStoryPlayable(story) && (
        <View style={styles.video}>
          <VideoFrame track={track} waveform={waveform} posterSource={posterSource} />
        </View>
      )}
      <StoryReader
        story={story}
        onEdit={setOpenEditorName}
        onAttach={openAttachmentPicker}
        onScroll={onScroll}
      />
      {isStoryPlayable(story) && (
        <PlayerDock>
          <PlayerControls
            track={track}
            waveform={waveform}
            trailing={
              <IconButton icon="attachment" label={t('attach')} onPress={openAttachmentPicker} />
            }
          />
        </PlayerDock>
      )}
      <StoryEditors
        story={story}
        openEditorName={openEditorName}
        onClose={() => setOpenEditorName(null)}
      />
      <AttachmentPickerSheet
        storyId={story.id}
        isOpen={isAttaching}
        onClose={() => setIsAttaching(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 0,
  },
  video: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
