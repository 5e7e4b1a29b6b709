import type { Entitlement, PlanId } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, ProgressBar, Text } from '../../shared/components';
import { formatDayMonth, formatNumber } from '../../shared/i18n';
import { t } from './billing-text';

function RemainingTime({ remainingSec }: { remainingSec: number }): ReactElement {
  const isUnderOneMinute = remainingSec > 0 && remainingSec < 60;
  const count = isUnderOneMinute ? remainingSec : Math.floor(remainingSec / 60);
  return (
    <Text variant="display">
      {formatNumber(count)}
      <Text variant="cardTitle">
        {' '}
        {t(isUnderOneMinute ? 'usage.secondsLeft' : 'usage.minutesLeft', { count })}
      </Text>
    </Text>
  );
}

function PlanUsage({
  planId,
  entitlement,
}: {
  planId: PlanId;
  entitlement: Entitlement;
}): ReactElement {
  const { seatOf, monthlyMinutes, remainingSec, periodEnd, pendingPlan } = entitlement;
  // Derived from the remaining minutes, so the two rounded numbers add up to monthlyMinutes.
  const usedMinutes = monthlyMinutes - Math.floor(remainingSec / 60);
  const date = periodEnd ? formatDayMonth(periodEnd) : '';

  return (
    <View style={styles.summary}>
      <View>
        <Text variant="eyebrow">
          {t(seatOf ? 'usage.seat' : 'usage.ownPlan', { planName: t(`planNames.${planId}`) })}
        </Text>
        <RemainingTime remainingSec={remainingSec} />
      </View>
      <ProgressBar
        progress={remainingSec / (monthlyMinutes * 60)}
        label={t('usage.progressLabel')}
      />
      <View style={styles.details}>
        <Text variant="secondary">{t('usage.used', { usedMinutes, monthlyMinutes })}</Text>
        <Text variant="secondary">{t('usage.resets', { date })}</Text>
      </View>
      {pendingPlan && (
        <Text variant="secondary">
          {t('usage.pendingPlan', { planName: t(`planNames.${pendingPlan}`), date })}
        </Text>
      )}
    </View>
  );
}

function FreeReaderSummary(): ReactElement {
  return (
    <View style={styles.summary}>
      <Text variant="eyebrow">{t('free.eyebrow')}</Text>
      <Text variant="section">{t('free.title')}</Text>
      <Text variant="secondary">{t('free.message')}</Text>
    </View>
  );
}

export function UsageCard({
  entitlement,
  children,
}: {
  entitlement: Entitlement;
  children?: ReactNode;
}): ReactElement {
  return (
    <HeroCard>
      {entitlement.plan === 'none' ? (
        <FreeReaderSummary />
      ) : (
        <PlanUsage planId={entitlement.plan} entitlement={entitlement} />
      )}
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
