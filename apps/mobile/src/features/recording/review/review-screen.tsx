import { idSchema } from '@oftentold/contracts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../../shared/components';
import { formatDuration } from '../../../shared/i18n';
import { joinLabels } from '../../story/story-labels';
import { useDraftQuery } from '../draft-queries';
import { t } from '../recording-text';
import { ReviewForm } from './review-form';

function DraftReview({ draftId }: { draftId: string }): ReactElement {
  const { data: draft, error, isPending, refetch } = useDraftQuery(draftId);
  const eyebrow = joinLabels([
    draft && t(draft.mediaType === 'video' ? 'video' : 'voice'),
    draft && formatDuration(draft.durationSec),
  ]);
  const header = <StackHeader backIcon="close" eyebrow={eyebrow} title={t('review.title')} />;

  if (draft) return <ReviewForm draft={draft} header={header} />;
  return (
    <Screen header={header}>
      {isPending && (
        <SkeletonGroup>
          <Skeleton height={220} />
          <Skeleton height={80} />
          <Skeleton height={90} />
        </SkeletonGroup>
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {draft === null && (
        <EmptyState
          icon="waveform"
          title={t('review.missingTitle')}
          message={t('review.missingMessage')}
          action={{ label: t('title'), onPress: () => router.dismissTo('/record') }}
        />
      )}
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const draftId = idSchema.safeParse(useLocalSearchParams().draftId).data;
  return draftId ? <DraftReview key={draftId} draftId={draftId} /> : <Redirect href="/record" />;
}
