import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useEntitlementQuery } from '@oftentold/mobile/src/features/billing/billing-queries';
import { useApi } from '@oftentold/mobile/src/infrastructure/api/api-context';
import type { PurchaseResult } from '@oftentold/mobile/src/infrastructure/platform/account-services';
import { ListGroup, ListRow } from '@oftentold/mobile/src/shared/components';
import { showActionMenu, showErrorToast } from '@oftentold/mobile/src/shared/feedback';
import type { FakeBilling } from './fake-billing';
import { END_PERIOD_PATH } from './fake-purchase-token';

type Outcome = PurchaseResult['status'];

const OUTCOME_LABELS: Record<Outcome, string> = {
  purchased: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'Is unavailable',
};

export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const { http } = useApi();
  const queryClient = useQueryClient();
  const entitlement = useEntitlementQuery().data;
  const [outcome, setOutcome] = useState(billing.getOutcome());
  const nextPlan =
    entitlement && !entitlement.seatOf ? (entitlement.pendingPlan ?? entitlement.plan) : 'none';
  const simulation = useMutation({
    mutationFn: (simulate: () => Promise<void>) => simulate(),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });

  function showOutcomeMenu(): void {
    const actions = (Object.keys(OUTCOME_LABELS) as Outcome[]).map((nextOutcome) => ({
      label: OUTCOME_LABELS[nextOutcome],
      onPress: () => {
        billing.setOutcome(nextOutcome);
        setOutcome(nextOutcome);
        void queryClient.invalidateQueries();
      },
    }));
    showActionMenu({ title: 'Next purchase', actions });
  }

  async function renewSubscription(): Promise<void> {
    await http.post(END_PERIOD_PATH, {});
    if (nextPlan !== 'none') await billing.startPaidPeriod(nextPlan);
  }

  async function lapseSubscription(): Promise<void> {
    await billing.cancelSubscription();
    await http.post(END_PERIOD_PATH, {});
  }

  return (
    <ListGroup title="Test store">
      <ListRow title="Next purchase" value={OUTCOME_LABELS[outcome]} onPress={showOutcomeMenu} />
      <ListRow
        title="Approve pending purchase"
        isDisabled={outcome !== 'pending'}
        onPress={() => simulation.mutate(() => billing.approvePendingPurchase())}
      />
      <ListRow
        title="Renew now"
        isDisabled={nextPlan === 'none'}
        onPress={() => simulation.mutate(renewSubscription)}
      />
      <ListRow
        title="Cancel and end the period"
        isDisabled={nextPlan === 'none'}
        onPress={() => simulation.mutate(lapseSubscription)}
      />
    </ListGroup>
  );
}
