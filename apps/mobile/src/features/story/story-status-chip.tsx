import type { StorySummary } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { Chip } from '../../shared/components';
import { t } from './story-text';

export function formatStoryStatus(story: StorySummary): string | null {
  if (story.status === 'ready') return null;
  if (story.isAwaitingQuota) return t('status.awaitingQuota');
  if (story.status === 'processing' && story.progressPercent > 0) {
    return t('status.processingPercent', { percent: story.progressPercent });
  }
  return t(`status.${story.status}`);
}

export function StoryStatusChip({ story }: { story: StorySummary }): ReactElement | null {
  const label = formatStoryStatus(story);
  if (label === null) return null;
  if (story.isAwaitingQuota) return <Chip size="small" tone="accent" icon="clock" label={label} />;
  if (story.status === 'failed') {
    return <Chip size="small" tone="error" icon="warning" label={label} />;
  }
  const icon = story.status === 'uploading' ? 'cloudUpload' : 'transcribing';
  return <Chip size="small" tone="accent" icon={icon} label={label} />;
}
