import { type Entitlement, type PlanId, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import type {
  PlanOffer,
  PurchaseResult,
  RestoreResult,
  StorePurchase,
} from '../../infrastructure/platform/account-services';
import { useServices } from '../../infrastructure/platform/services-context';

export const billingKeys = {
  entitlement: ['billing', 'entitlement'],
  offers: ['billing', 'offers'],
  storePurchase: ['billing', 'store-purchase'],
} as const;

export function useEntitlementQuery(): UseQueryResult<Entitlement> {
  const { callRoute } = useApi();
  return useQuery({
    queryKey: billingKeys.entitlement,
    queryFn: ({ signal }) => callRoute(routes.getEntitlement, {}, { signal }),
  });
}

export function usePlanOffersQuery(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: billingKeys.offers,
    queryFn: () => billing.getPlans(),
    meta: { isPersisted: false },
  });
}

export function useRedeemPurchase(): (purchase: StorePurchase) => Promise<Entitlement> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  return async ({ purchaseToken }) => {
    const entitlement = await callRoute(routes.redeemPurchase, { body: { purchaseToken } });
    // An entitlement request that started earlier would overwrite this response.
    await queryClient.cancelQueries({ queryKey: billingKeys.entitlement });
    queryClient.setQueryData(billingKeys.entitlement, entitlement);
    void queryClient.invalidateQueries({ queryKey: ['families'] });
    return entitlement;
  };
}

export function usePurchaseMutation(): UseMutationResult<PurchaseResult['status'], Error, PlanId> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    async mutationFn(planId) {
      const result = await billing.purchase(planId);
      if (result.status === 'purchased') await redeemPurchase(result.purchase);
      return result.status;
    },
  });
}

export function useRestoreMutation(): UseMutationResult<RestoreResult['status'], Error, void> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    async mutationFn() {
      const result = await billing.restore();
      if (result.status !== 'restored') return result.status;
      const { plan } = await redeemPurchase(result.purchase);
      return plan === 'none' ? 'not_found' : 'restored';
    },
  });
}
