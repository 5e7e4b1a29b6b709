import { type Entitlement, isFamilyPlan, type PlanId, planIdSchema } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFamily } from '../../infrastructure/session/family-context';
import { Banner, Button, LabelledRule, Text } from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { showPurchaseError, showPurchaseStatus, useRestorePurchases } from './billing-feedback';
import { usePlanOffersQuery, usePurchaseMutation } from './billing-queries';
import { t } from './billing-text';
import { PlanCard } from './plan-card';

const INDIVIDUAL_PLAN_IDS = planIdSchema.options.filter((planId) => !isFamilyPlan(planId));
const FAMILY_PLAN_IDS = planIdSchema.options.filter(isFamilyPlan);

export function PlanOffers({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { offers } = useLocalSearchParams<{ offers?: 'family' }>();
  const isOwner = useFamily().role === 'owner';
  const offersQuery = usePlanOffersQuery();
  const purchaseMutation = usePurchaseMutation();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  function purchasePlan(planId: PlanId): void {
    // mutateAsync, because the Record tab unmounts this component as soon as the plan is active.
    purchaseMutation.mutateAsync(planId).then(showPurchaseStatus, showPurchaseError);
  }

  function renderPlanCard(planId: PlanId): ReactElement {
    return (
      <PlanCard
        key={planId}
        planId={planId}
        entitlement={entitlement}
        localizedPrice={offersQuery.data?.find((offer) => offer.planId === planId)?.localizedPrice}
        canPurchase={isOwner || !isFamilyPlan(planId)}
        purchasingPlanId={purchaseMutation.isPending ? purchaseMutation.variables : null}
        onPurchase={purchasePlan}
      />
    );
  }

  return (
    <>
      {offersQuery.data?.length === 0 && (
        <Banner tone="neutral" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      {offersQuery.isError && (
        <Banner
          tone="error"
          message={t('offers.priceError')}
          action={{ label: commonText('retry'), onPress: () => void offersQuery.refetch() }}
        />
      )}
      {offers !== 'family' && (
        <>
          <LabelledRule label={t('offers.individual')} style={styles.section} />
          {INDIVIDUAL_PLAN_IDS.map(renderPlanCard)}
        </>
      )}
      <LabelledRule label={t('offers.family')} style={styles.section} />
      {!isOwner && <Text variant="secondary">{t('offers.ownerOnly')}</Text>}
      {FAMILY_PLAN_IDS.map(renderPlanCard)}
      <Text variant="secondary" align="center" style={styles.section}>
        {t('offers.terms')}
      </Text>
      <Button
        variant="text"
        icon="restore"
        label={t('restore.action')}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    marginTop: spacing.sm,
  },
});
