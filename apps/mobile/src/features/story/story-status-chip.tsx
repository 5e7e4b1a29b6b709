import type { StorySummary } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { Chip } from '../../shared/components';
import { formatStoryStatus } from './story-labels';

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
