import type { Story } from '@oftentold/contracts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import {
  Button,
  QueryListFallback,
  Screen,
  ScreenList,
  StackHeader,
  Text,
} from '../../../shared/components';
import { showToast } from '../../../shared/feedback';
import { groupIntoParagraphs } from '../reader/paragraphs';
import { TranscriptParagraph } from '../reader/transcript-paragraph';
import { StoryLoader } from '../story-loader';
import { ListIntro } from './list-intro';
import { formatRevisionAuthor } from './revision-labels';
import {
  useRestoreRevisionMutation,
  useRevisionQuery,
  useRevisionsQuery,
} from './transcript-queries';
import { t } from './transcript-text';

export function RevisionScreen(): ReactElement {
  return <StoryLoader>{(story) => <RevisionPreview story={story} />}</StoryLoader>;
}

function RevisionPreview({ story }: { story: Story }): ReactElement {
  const { revisionId } = useLocalSearchParams<{ revisionId: string }>();
  const router = useRouter();
  const revision = useRevisionsQuery(story.id).data?.find(({ id }) => id === revisionId);
  const sentencesQuery = useRevisionQuery(story.id, revisionId);
  const restoreMutation = useRestoreRevisionMutation(story.id);
  const sentences = sentencesQuery.data;
  const paragraphs = useMemo(() => groupIntoParagraphs(sentences ?? [], []), [sentences]);
  const currentTexts = useMemo(() => new Set(story.sentences.map(({ text }) => text)), [story]);
  const isCurrent = revisionId === story.revisionId;
  const canRestore = sentences !== undefined && !isCurrent;

  function restoreRevision(): void {
    restoreMutation.mutate(revisionId, {
      onSuccess() {
        showToast({ message: t('revisions.restored') });
        router.dismissTo(`/story/${story.id}`);
      },
    });
  }

  const restoreButton = (
    <Button
      icon="restore"
      label={t('revisions.restore')}
      isBusy={restoreMutation.isPending}
      onPress={restoreRevision}
    />
  );

  return (
    <Screen
      header={<StackHeader />}
      footer={canRestore && restoreButton}
      isScrollable={false}
      hasGutter={false}
    >
      <ScreenList
        isAboveFooter={canRestore}
        data={paragraphs}
        renderItem={({ item }) => (
          <TranscriptParagraph
            paragraph={item}
            isHighlighted={(index) => !currentTexts.has(sentences?.[index]?.text ?? '')}
          />
        )}
        ListHeaderComponent={
          <ListIntro
            title={revision ? formatRevisionAuthor(revision) : t('revisions.title')}
            message={t(isCurrent ? 'revisions.isCurrent' : 'revisions.differences')}
          />
        }
        ListEmptyComponent={
          <QueryListFallback
            query={sentencesQuery}
            emptyState={<Text color="textSecondary">{t('revisions.empty')}</Text>}
          />
        }
      />
    </Screen>
  );
}
