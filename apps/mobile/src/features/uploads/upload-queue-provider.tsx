import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useApi } from '../../infrastructure/api/api-context';
import { reportError } from '../../infrastructure/monitoring/monitoring';
import type { NetworkState } from '../../infrastructure/platform/core-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { useSession } from '../../infrastructure/session/session-context';
import { billingKeys, useEntitlementQuery } from '../billing/billing-queries';
import { UploadQueueContext } from './upload-hooks';
import { type ConnectionState, UploadQueue } from './upload-queue';
import { useWifiOnlySetting } from './use-wifi-only-setting';

function getConnectionState(network: NetworkState, isWifiOnly: boolean): ConnectionState {
  if (!network.isOnline) return 'offline';
  return isWifiOnly && !network.isWifi ? 'wifi_required' : 'allowed';
}

/** Resumes the uploads on launch, reconnect, foreground and a change of plan or period. */
function UploadQueueRunner({ uploadQueue }: { uploadQueue: UploadQueue }): null {
  const { network, appState } = useServices();
  const { isWifiOnly } = useWifiOnlySetting();
  const entitlement = useEntitlementQuery().data;

  useEffect(() => {
    uploadQueue.loadUploads().catch(reportError);
    return appState.subscribe((isForeground) => {
      if (isForeground) uploadQueue.retryUploads();
    });
  }, [appState, uploadQueue]);

  useEffect(() => {
    if (isWifiOnly === undefined) return;
    const unsubscribe = network.subscribe((state) =>
      uploadQueue.setConnectionState(getConnectionState(state, isWifiOnly)),
    );
    return () => {
      unsubscribe();
      uploadQueue.setConnectionState('offline');
    };
  }, [network, isWifiOnly, uploadQueue]);

  useEffect(
    () => uploadQueue.retryUploads(),
    [entitlement?.plan, entitlement?.periodStart, uploadQueue],
  );

  return null;
}

/** Runs the signed-in user's queue. Signing out stops it and leaves its files on the phone. */
export function UploadQueueProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useSession()?.user.id;
  const api = useApi();
  const { fileStore } = useServices();
  const queryClient = useQueryClient();

  const uploadQueue = useMemo(() => {
    if (!userId) return null;
    return new UploadQueue({
      userId,
      api,
      fileStore,
      async onServerChange({ familyId }) {
        await Promise.all([
          queryClient.invalidateQueries({ queryKey: ['families', familyId] }),
          queryClient.invalidateQueries({ queryKey: billingKeys.entitlement }),
        ]);
      },
    });
  }, [userId, api, fileStore, queryClient]);

  return (
    <UploadQueueContext value={uploadQueue}>
      {children}
      {uploadQueue && <UploadQueueRunner uploadQueue={uploadQueue} />}
    </UploadQueueContext>
  );
}
