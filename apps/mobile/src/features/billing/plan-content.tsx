import type { ReactElement } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { OfflineNotice, QueryFallback, Skeleton, SkeletonGroup } from '../../shared/components';
import { useEntitlementQuery } from './billing-queries';
import { PlanOffers } from './plan-offers';
import { RecordingRequestCard, type RequestedPrompt } from './recording-request-card';
import { UsageCard } from './usage-card';

function PlanSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={170} />
      <Skeleton width={160} height={16} />
      <Skeleton height={190} />
      <Skeleton height={190} />
    </SkeletonGroup>
  );
}

/** The body of the Plan screen. The Record tab shows it to a user without a plan. */
export function PlanContent({ promptId, promptText }: RequestedPrompt): ReactElement {
  const { PlanFooter } = useServices();
  const entitlementQuery = useEntitlementQuery();
  const entitlement = entitlementQuery.data;

  if (!entitlement) return <QueryFallback query={entitlementQuery} skeleton={<PlanSkeleton />} />;
  const canRequestRecording = entitlement.remainingSec === 0 && Boolean(promptId || promptText);
  return (
    <>
      <OfflineNotice />
      {canRequestRecording ? (
        <RecordingRequestCard
          key={promptId ?? promptText}
          promptId={promptId}
          promptText={promptText}
        />
      ) : (
        <UsageCard entitlement={entitlement} />
      )}
      <PlanOffers entitlement={entitlement} />
      {PlanFooter && <PlanFooter />}
    </>
  );
}
