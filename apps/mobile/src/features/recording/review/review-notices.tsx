import { fitsRemainingQuota } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { Banner, Text } from '../../../shared/components';
import { formatDuration } from '../../../shared/i18n';
import type { MeasuredDraft } from '../draft-store';
import { formatRemainingTime, t } from '../recording-text';
import { useAvailableSec } from '../use-available-sec';

/** Names a defect of the recording, or else why it ended, unless the user ended it. */
export function StopNotice({ draft }: { draft: MeasuredDraft }): ReactElement | null {
  const { stopReason, segments } = draft;
  if (segments.some((segment) => !segment.isReadable)) {
    const title = t('review.damagedTitle');
    return <Banner tone="warning" title={title} message={t('review.damagedMessage')} />;
  }
  if (draft.hasSoundlessVideo) {
    const title = t('review.soundlessTitle');
    return <Banner tone="warning" title={title} message={t('review.soundlessMessage')} />;
  }
  if (stopReason === null) {
    const title = t('review.recoveredTitle');
    return <Banner icon="restore" title={title} message={t('review.recoveredMessage')} />;
  }
  if (stopReason === 'user' || stopReason === 'imported') return null;
  return <Banner tone="warning" icon="info" message={t(`review.${stopReason}`)} />;
}

export function UsageNotice({ durationSec }: { durationSec: number }): ReactElement | null {
  const availableSec = useAvailableSec();
  if (availableSec === undefined) return null;

  const usage = t('review.usage', {
    duration: formatDuration(durationSec),
    remaining: formatRemainingTime(availableSec),
  });
  if (fitsRemainingQuota(durationSec, availableSec)) {
    return <Text variant="secondary">{usage}</Text>;
  }
  return (
    <Banner tone="warning" icon="hourglass" title={usage} message={t('review.waitsMessage')} />
  );
}
