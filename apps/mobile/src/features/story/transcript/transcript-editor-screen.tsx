import type { NameCorrection, Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  Banner,
  Button,
  navigateBack,
  Screen,
  ScreenList,
  StackHeader,
} from '../../../shared/components';
import { showToast, useUnsavedChangesGuard } from '../../../shared/feedback';
import { commonText } from '../../../shared/i18n';
import { useIsTrackPlaying, usePlayer } from '../../playback/player-context';
import { useTranscriptPlayback } from '../reader/use-transcript-playback';
import { formatSentenceTime } from '../story-labels';
import { StoryLoader } from '../story-loader';
import { DraftSentenceRow, SentenceField } from './draft-sentence-row';
import { ListIntro } from './list-intro';
import { NameCorrectionSheet } from './name-correction-sheet';
import { type DraftSentence, isSentenceTooLong } from './transcript-draft';
import { t } from './transcript-text';
import { useTranscriptEditor } from './use-transcript-editor';

export function TranscriptEditorScreen(): ReactElement {
  return <StoryLoader>{(story) => <TranscriptEditor story={story} />}</StoryLoader>;
}

function TranscriptEditor({ story }: { story: Story }): ReactElement {
  const editor = useTranscriptEditor(story);
  const { allowNavigation } = useUnsavedChangesGuard(editor.isDirty);
  const player = usePlayer();
  const isPlaying = useIsTrackPlaying(story.id);
  const { playSentence } = useTranscriptPlayback(story);
  const listRef = useRef<FlashListRef<DraftSentence>>(null);
  const [selectedIndex, setSelectedIndex] = useState(story.sentences.length === 0 ? 0 : null);
  const [nameCorrections, setNameCorrections] = useState<NameCorrection[]>([]);
  const [nameCorrection] = nameCorrections;
  const animated = !useReducedMotion();

  // The keyboard shortens the list. At the top of it, the selected field stays visible.
  useEffect(() => {
    if (selectedIndex === null) return;
    const scrollToField = (): void =>
      void listRef.current?.scrollToIndex({ index: selectedIndex, animated });
    scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [selectedIndex, animated]);

  function offerCorrectionsOrLeave(corrections: NameCorrection[]): void {
    setNameCorrections(corrections);
    if (corrections.length > 0) return;
    allowNavigation();
    navigateBack();
  }

  async function handleSave(): Promise<void> {
    const invalidIndex = editor.sentences.findIndex(isSentenceTooLong);
    if (invalidIndex !== -1) return setSelectedIndex(invalidIndex);
    setSelectedIndex(null);
    const corrections = await editor.saveTranscript();
    if (corrections === null) return;
    if (corrections.length === 0) showToast({ message: t('editor.saved') });
    offerCorrectionsOrLeave(corrections);
  }

  function renderSentence({ item, index }: ListRenderItemInfo<DraftSentence>): ReactElement {
    const time = formatSentenceTime(story, item);
    if (index !== selectedIndex) {
      return (
        <DraftSentenceRow sentence={item} time={time} onPress={() => setSelectedIndex(index)} />
      );
    }
    return (
      <SentenceField
        sentence={item}
        time={time}
        isPlaying={isPlaying}
        isEditable={!editor.isSaving}
        onChange={(changes) => editor.editSentence(index, changes)}
        onTogglePlayback={() => (isPlaying ? player.pausePlayback() : playSentence(item))}
      />
    );
  }

  const saveButton = (
    <Button
      size="compact"
      label={commonText('save')}
      isDisabled={!editor.isDirty}
      isBusy={editor.isSaving}
      style={styles.saveButton}
      onPress={handleSave}
    />
  );

  return (
    <Screen
      header={<StackHeader backIcon="close" actions={saveButton} />}
      isScrollable={false}
      hasGutter={false}
      contentStyle={styles.content}
    >
      {editor.hasConflict && selectedIndex === null && (
        <Banner
          tone="warning"
          title={t('editor.conflictTitle')}
          message={t('editor.conflict')}
          style={styles.banner}
        />
      )}
      <ScreenList
        ref={listRef}
        data={editor.sentences}
        renderItem={renderSentence}
        ListHeaderComponent={<ListIntro title={t('editor.title')} message={t('editor.intro')} />}
      />
      {nameCorrection && (
        <NameCorrectionSheet
          key={nameCorrections.length}
          correction={nameCorrection}
          onClose={() => offerCorrectionsOrLeave(nameCorrections.slice(1))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xs,
  },
  saveButton: {
    marginRight: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  banner: {
    marginHorizontal: spacing.gutter,
  },
});
