import { type Entitlement, isFamilyPlan, type PlanId, PLANS } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Chip, Icon, type IconName, Text } from '../../shared/components';
import { formatDayMonth } from '../../shared/i18n';
import { t } from './billing-text';

interface PlanCardProps {
  planId: PlanId;
  entitlement: Entitlement;
  /** Undefined when the store offers no price. */
  localizedPrice: string | undefined;
  canPurchase: boolean;
  /** The plan whose purchase is in progress. */
  purchasingPlanId: PlanId | null;
  onPurchase: (planId: PlanId) => void;
}

function PlanFeature({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.feature}>
      <Icon name={icon} size={20} color="primary" />
      <Text variant="secondary" style={styles.featureLabel}>
        {label}
      </Text>
    </View>
  );
}

export function PlanCard({
  planId,
  entitlement,
  localizedPrice,
  canPurchase,
  purchasingPlanId,
  onPurchase,
}: PlanCardProps): ReactElement {
  const { monthlyMinutes, seatCount, video } = PLANS[planId];
  const planName = t(`planNames.${planId}`);
  const isCurrent = entitlement.plan === planId;
  const startsAt = entitlement.pendingPlan === planId ? entitlement.periodEnd : null;
  // Choosing the current plan again cancels a pending downgrade.
  const isSubscribed =
    (entitlement.pendingPlan ?? entitlement.plan) === planId && !entitlement.seatOf;

  return (
    <Card isSelected={isCurrent} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {planName}
        </Text>
        {localizedPrice && (
          <Text variant="bodyStrong">
            {localizedPrice}
            <Text variant="caption"> {t('offers.perMonth')}</Text>
          </Text>
        )}
      </View>
      <View style={styles.features}>
        {isFamilyPlan(planId) && (
          <PlanFeature icon="people" label={t('offers.seats', { count: seatCount })} />
        )}
        <PlanFeature
          icon="clock"
          label={t(isFamilyPlan(planId) ? 'offers.hoursPerSeat' : 'offers.hours', {
            count: monthlyMinutes / 60,
          })}
        />
        <PlanFeature
          icon={video ? 'video' : 'microphone'}
          label={t(video ? 'offers.voiceAndVideo' : 'offers.voice')}
        />
      </View>
      {isCurrent && (
        <Chip
          icon="check"
          label={t(entitlement.seatOf ? 'offers.currentSeat' : 'offers.current')}
        />
      )}
      {startsAt && (
        <Chip
          icon="calendar"
          tone="accent"
          label={t('offers.next', { date: formatDayMonth(startsAt) })}
        />
      )}
      {canPurchase && localizedPrice && !isSubscribed && (
        <Button
          variant="tonal"
          label={t(isCurrent && entitlement.pendingPlan ? 'offers.stay' : 'offers.choose', {
            planName,
          })}
          isBusy={purchasingPlanId === planId}
          isDisabled={purchasingPlanId !== null && purchasingPlanId !== planId}
          onPress={() => onPurchase(planId)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  features: {
    gap: spacing.xs,
  },
  feature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  featureLabel: {
    flex: 1,
  },
});
