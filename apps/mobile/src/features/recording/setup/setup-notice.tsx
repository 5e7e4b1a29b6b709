import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../../infrastructure/platform/services-context';
import { Banner, OfflineNotice } from '../../../shared/components';
import { commonText, formatDayMonth } from '../../../shared/i18n';
import { t } from '../recording-text';
import type { CaptureDevice } from './use-capture-permissions';

interface SetupNoticeProps {
  availableSec: number;
  periodEnd: string | null;
  deniedDevice: CaptureDevice | null;
}

/** Shows the highest-priority notice for the next recording. */
export function SetupNotice({
  availableSec,
  periodEnd,
  deniedDevice,
}: SetupNoticeProps): ReactElement {
  const { openSettings } = useServices();

  if (availableSec === 0) {
    return (
      <Banner
        tone="warning"
        icon="hourglass"
        title={t('noMinutesTitle')}
        message={periodEnd ? t('noMinutesMessage', { date: formatDayMonth(periodEnd) }) : ''}
        action={{ label: t('seePlans'), onPress: () => router.push('/plan') }}
      />
    );
  }
  if (deniedDevice) {
    return (
      <Banner
        tone="error"
        icon={deniedDevice === 'camera' ? 'videoOff' : 'microphoneOff'}
        title={t(`permission.${deniedDevice}Title`)}
        message={t(`permission.${deniedDevice}Message`)}
        action={{ label: commonText('openSettings'), onPress: () => void openSettings() }}
      />
    );
  }
  return <OfflineNotice message={t('offline')} />;
}
