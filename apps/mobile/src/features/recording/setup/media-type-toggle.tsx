import type { MediaType } from '@oftentold/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../../../shared/components';
import { showConfirmation } from '../../../shared/feedback';
import { t } from '../recording-text';

interface MediaTypeToggleProps {
  value: MediaType;
  isVideoLocked: boolean;
  onChange(mediaType: MediaType): void;
  style?: StyleProp<ViewStyle>;
}

async function showUpgradePrompt(): Promise<void> {
  const isAccepted = await showConfirmation({
    title: t('videoLockedTitle'),
    message: t('videoLockedMessage'),
    confirmLabel: t('seePlans'),
    cancelLabel: t('notNow'),
  });
  if (isAccepted) router.push('/plan');
}

export function MediaTypeToggle({
  value,
  isVideoLocked,
  onChange,
  style,
}: MediaTypeToggleProps): ReactElement {
  return (
    <SegmentedControl<MediaType>
      label={t('mediaType')}
      segmentRole="radio"
      value={value}
      options={[
        { value: 'audio', label: t('voice'), icon: 'microphone' },
        {
          value: 'video',
          label: t('video'),
          icon: isVideoLocked ? 'lock' : 'video',
          accessibilityLabel: t(isVideoLocked ? 'videoLocked' : 'video'),
        },
      ]}
      onChange={(mediaType) => {
        if (mediaType === 'video' && isVideoLocked) void showUpgradePrompt();
        else onChange(mediaType);
      }}
      style={style}
    />
  );
}
