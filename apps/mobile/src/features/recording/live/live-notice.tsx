import { type ReactElement, useEffect } from 'react';
import { Banner, type BannerProps } from '../../../shared/components';
import { triggerHaptic } from '../../../shared/haptics';
import { type DurationLimit, getWarningMinutes } from '../recording-limits';
import type { SessionState } from '../recording-session';
import { t } from '../recording-text';

export type Notice = Pick<BannerProps, 'tone' | 'icon' | 'title' | 'message'>;

/** Returns the most urgent notice, because the teller is reading the same screen. */
export function findNotice(state: SessionState, limit: DurationLimit): Notice | null {
  if (state.status === 'start_failed') {
    return {
      tone: 'error',
      title: t('live.startFailedTitle'),
      message: t('live.startFailedMessage'),
    };
  }
  if (state.status === 'interrupted') {
    return {
      icon: 'pause',
      title: t('live.interruptedTitle'),
      message: t('live.interruptedMessage'),
    };
  }
  if (state.isSilent) {
    return {
      icon: 'microphoneOff',
      title: t('live.silentTitle'),
      message: t('live.silentMessage'),
    };
  }
  if (state.isWriteStalled) {
    return {
      tone: 'error',
      title: t('live.writeStalledTitle'),
      message: t('live.writeStalledMessage'),
    };
  }
  const count = getWarningMinutes(limit.maxDurationSec - state.durationMs / 1000);
  if (count !== null) {
    const title = t('live.limitTitle', { count });
    return { icon: 'hourglass', title, message: t(`live.${limit.reason}`) };
  }
  if (state.isStorageLow) {
    return { icon: 'storage', title: t('live.storageTitle'), message: t('live.storageMessage') };
  }
  return null;
}

export function LiveNotice({ notice }: { notice: Notice }): ReactElement {
  useEffect(() => {
    triggerHaptic('warning');
  }, [notice.title]);

  return <Banner tone="warning" {...notice} />;
}
