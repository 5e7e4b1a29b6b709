import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, HeroCard, ProgressBar, Text } from '../../../shared/components';
import { formatStoryStatus } from '../story-labels';
import { useReprocessStoryMutation } from '../story-mutations';
import { t } from '../story-text';

/** Shows the highest-priority notice for the story's state, if there is one. */
export function StoryNotice({ story }: { story: Story }): ReactElement | null {
  if (story.status === 'ready') return <TranscriptNotice story={story} />;
  if (story.status === 'failed') return <FailureNotice story={story} />;
  if (story.isAwaitingQuota) {
    const title = t('status.awaitingQuota');
    return <Banner tone="warning" icon="clock" title={title} message={t('notice.awaitingQuota')} />;
  }

  const statusLabel = formatStoryStatus(story) ?? '';
  return (
    <HeroCard style={styles.progress}>
      <Text variant="cardTitle">{statusLabel}</Text>
      {story.status === 'processing' && (
        <ProgressBar progress={story.progressPercent / 100} label={statusLabel} />
      )}
      <Text variant="secondary" color="textSecondary">
        {t(`notice.${story.status}`)}
      </Text>
    </HeroCard>
  );
}

function FailureNotice({ story }: { story: Story }): ReactElement {
  const reprocessMutation = useReprocessStoryMutation();
  const failureCode = story.failureCode ?? 'transcription_failed';

  return (
    <View style={styles.failure}>
      <Banner
        tone="error"
        title={t('notice.failedTitle')}
        message={t(story.media.isPartial ? 'failure.partial' : `failure.${failureCode}`)}
      />
      <Button
        icon="refresh"
        label={t('retry')}
        variant="secondary"
        isBusy={reprocessMutation.isPending}
        onPress={() => reprocessMutation.mutate(story.id)}
      />
    </View>
  );
}

function TranscriptNotice({ story }: { story: Story }): ReactElement | null {
  const router = useRouter();
  const editTranscript = (): void => router.push(`/story/${story.id}/transcript`);

  if (story.isRefiling)
    return <Banner tone="info" icon="transcribing" message={t('status.refiling')} />;
  if (story.media.isPartial) return <Banner tone="info" message={t('notice.partial')} />;
  if (story.sentences.length === 0) {
    return (
      <Banner
        tone="info"
        title={t('notice.noSpeechTitle')}
        message={t('notice.noSpeech')}
        action={{ label: t('notice.type'), onPress: editTranscript }}
      />
    );
  }
  if (story.isRoughDraft) {
    return (
      <Banner
        tone="warning"
        icon="transcribing"
        title={t('notice.roughDraftTitle')}
        message={t('notice.roughDraft')}
        action={{ label: t('notice.correct'), onPress: editTranscript }}
      />
    );
  }
  if (story.splitSentenceIndexes.length === 0) return null;
  return (
    <Banner
      tone="info"
      icon="split"
      message={t('notice.split', { count: story.splitSentenceIndexes.length + 1 })}
      action={{
        label: t('notice.reviewSplit'),
        onPress: () => router.push(`/story/${story.id}/split`),
      }}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    marginTop: spacing.sm,
  },
  failure: {
    gap: spacing.md,
  },
});
