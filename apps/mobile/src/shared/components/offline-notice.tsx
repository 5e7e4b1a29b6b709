import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { commonText } from '../i18n';
import { Banner } from './banner';
import { useIsOnline } from './use-is-online';

interface OfflineNoticeProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the device is online. */
export function OfflineNotice({
  message = commonText('offlineNotice'),
  style,
}: OfflineNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="neutral" icon="offline" message={message} style={style} />;
}
