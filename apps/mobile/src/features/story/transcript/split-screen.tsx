import type { Sentence, Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Screen, ScreenList, StackHeader, Text } from '../../../shared/components';
import { showConfirmation, showErrorToast, showToast } from '../../../shared/feedback';
import { usePlayer } from '../../playback/player-context';
import { formatSentenceTime } from '../story-labels';
import { StoryLoader } from '../story-loader';
import { ListIntro } from './list-intro';
import { SentenceRow } from './sentence-row';
import { useSplitStoryMutation } from './transcript-queries';
import { t } from './transcript-text';

/** A first suggestion after this sentence is off screen, so the list opens scrolled to it. */
const MAX_INITIALLY_VISIBLE_INDEX = 4;

export function SplitScreen(): ReactElement {
  return <StoryLoader>{(story) => <SplitEditor story={story} />}</StoryLoader>;
}

function SplitEditor({ story }: { story: Story }): ReactElement {
  const router = useRouter();
  const player = usePlayer();
  const splitMutation = useSplitStoryMutation(story.id);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const suggestedIndex = story.splitSentenceIndexes[0];

  async function splitAt(sentenceIndex: number, { text }: Sentence): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('split.confirmTitle'),
      message: t('split.confirmMessage', { text }),
      confirmLabel: t('split.confirm'),
    });
    if (!isConfirmed || story.revisionId === null) return;
    splitMutation.mutate(
      { baseRevisionId: story.revisionId, sentenceIndex },
      {
        onSuccess({ newStoryId }) {
          player.removeTrack(story.id);
          showToast({ message: t('split.done') });
          router.replace(`/story/${newStoryId}`);
        },
        onError: (error) => showErrorToast(error, { version_conflict: t('split.conflict') }),
      },
    );
  }

  function renderSentence({ item, index }: ListRenderItemInfo<Sentence>): ReactElement {
    const time = formatSentenceTime(story, item);
    const isSuggested = story.splitSentenceIndexes.includes(index);

    return (
      <View>
        {(isSuggested || index === selectedIndex) && (
          <Card variant="dashed" style={styles.splitPoint}>
            {isSuggested && (
              <Text variant="eyebrow" align="center">
                {t('split.suggested')}
              </Text>
            )}
            <Button
              icon="split"
              size="compact"
              variant={index === selectedIndex ? 'primary' : 'tonal'}
              label={t('split.here')}
              accessibilityLabel={t('split.hereLabel', { time })}
              isBusy={splitMutation.isPending}
              onPress={() => void splitAt(index, item)}
            />
          </Card>
        )}
        <SentenceRow
          time={time}
          text={item.text}
          isDisabled={index === 0}
          onPress={() => setSelectedIndex(index)}
        />
      </View>
    );
  }

  return (
    <Screen header={<StackHeader backIcon="close" />} isScrollable={false} hasGutter={false}>
      <ScreenList
        data={story.sentences}
        renderItem={renderSentence}
        initialScrollIndex={
          suggestedIndex !== undefined && suggestedIndex > MAX_INITIALLY_VISIBLE_INDEX
            ? suggestedIndex - 1
            : undefined
        }
        ListHeaderComponent={<ListIntro title={t('split.title')} message={t('split.intro')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  splitPoint: {
    marginBottom: spacing.md,
    padding: spacing.md,
  },
});
