import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../shared/components';
import { useEntitlementQuery } from './billing-queries';
import { t } from './billing-text';
import { PlanContent } from './plan-content';

export function PlanScreen(): ReactElement {
  const { promptId, promptText } = useLocalSearchParams<{
    promptId?: string;
    promptText?: string;
  }>();
  const entitlementQuery = useEntitlementQuery();

  return (
    <Screen
      header={<StackHeader eyebrow={t('eyebrow')} title={t('title')} />}
      onRefresh={entitlementQuery.refetch}
    >
      <PlanContent promptId={promptId} promptText={promptText} />
    </Screen>
  );
}
