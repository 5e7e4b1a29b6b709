import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ScreenList,
  type ScrollHandler,
  useRefreshControl,
} from '../../../shared/components';
import { AttachmentsSection } from '../../attachments/attachments-section';
import type { StoryEditorName } from '../editing/story-editors';
import { SameMomentStrip } from '../links/same-moment-strip';
import { useInvalidateStoryQueries } from '../story-queries';
import { t } from '../story-text';
import { isStoryPlayable } from '../use-story-track';
import { findParagraphIndex, groupIntoParagraphs } from './paragraphs';
import { StoryHeading } from './story-heading';
import { TranscriptParagraph } from './transcript-paragraph';
import { useAttachmentAddedEffect } from './use-attachment-added-effect';
import { useFollowPlayback } from './use-follow-playback';
import { useTranscriptPlayback } from './use-transcript-playback';

interface StoryReaderProps {
  story: Story;
  onEdit(editorName: StoryEditorName): void;
  onAttach(): void;
  onScroll: ScrollHandler;
}

/** Only the visible paragraphs are mounted, so a transcript's length does not affect scrolling. */
export function StoryReader({ story, onEdit, onAttach, onScroll }: StoryReaderProps): ReactElement {
  const params = useLocalSearchParams<{ sentenceIndex?: string }>();
  const refreshControl = useRefreshControl(useInvalidateStoryQueries());
  const { sentences, nameSpans } = story;
  const paragraphs = useMemo(
    () => groupIntoParagraphs(sentences, nameSpans),
    [sentences, nameSpans],
  );
  const { spokenSentenceIndex, playSentence } = useTranscriptPlayback(story);
  const searchedSentenceIndex = params.sentenceIndex ? Number(params.sentenceIndex) : null;
  const highlightedIndex = spokenSentenceIndex ?? searchedSentenceIndex;
  const follow = useFollowPlayback(findParagraphIndex(paragraphs, highlightedIndex));
  const canFollow = !follow.isFollowing && spokenSentenceIndex !== null && paragraphs.length > 1;

  useAttachmentAddedEffect(story.id, follow.scrollToEnd);

  return (
    <View style={styles.reader}>
      <ScreenList
        {...follow.listProps}
        isAboveFooter={isStoryPlayable(story)}
        data={paragraphs}
        renderItem={({ item }) => (
          <TranscriptParagraph
            paragraph={item}
            isHighlighted={(index) => index === highlightedIndex}
            onPressSentence={(sentence) => {
              follow.startFollowing();
              playSentence(sentence);
            }}
          />
        )}
        ListHeaderComponent={<StoryHeading story={story} onEdit={onEdit} />}
        ListFooterComponent={
          <View style={[styles.sections, canFollow && styles.sectionsAboveButton]}>
            {story.status === 'ready' && <SameMomentStrip story={story} />}
            <AttachmentsSection storyId={story.id} onAdd={onAttach} />
          </View>
        }
        refreshControl={refreshControl}
        onScroll={onScroll}
      />
      {canFollow && (
        <Button
          icon="transcript"
          size="compact"
          label={t('followAlong')}
          style={styles.followButton}
          onPress={follow.startFollowing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: {
    flex: 1,
  },
  sections: {
    gap: spacing.xl,
  },
  sectionsAboveButton: {
    paddingBottom: spacing.xxl + spacing.md,
  },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
  },
});
