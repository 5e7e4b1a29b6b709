import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../infrastructure/platform/services-context';
import { billingKeys, useRedeemPurchase } from './billing-queries';

/**
 * Sends the store's subscription to the server on launch, foreground and reconnect. That delivers
 * renewals, approved pending purchases, and a purchase whose first redemption failed.
 */
export function StorePurchaseSync(): null {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  useQuery({
    queryKey: billingKeys.storePurchase,
    staleTime: 0,
    meta: { isPersisted: false },
    async queryFn() {
      const purchase = await billing.currentEntitlement();
      return purchase && redeemPurchase(purchase);
    },
  });
  return null;
}
