import { radius, spacing } from '@oftentold/tokens';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  TabHeader,
} from '../../../shared/components';
import { useEntitlementQuery } from '../../billing/billing-queries';
import { PlanContent } from '../../billing/plan-content';
import { PersonPickerSheet } from '../../people/person-picker-sheet';
import { useTreeQuery } from '../../people/person-queries';
import { DraftList } from '../draft-list';
import { t } from '../recording-text';
import { RecordSetup } from './record-setup';
import { useTellerChoice } from './use-teller-choice';

function RecordFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen isTab header={<TabHeader eyebrow={t('eyebrow')} title={t('title')} />}>
      <DraftList />
      {children}
    </Screen>
  );
}

function RecordSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={90} />
      <Skeleton height={210} />
      <Skeleton width={250} height={52} style={styles.control} />
      <Skeleton width={136} height={136} radius={radius.pill} style={styles.control} />
    </SkeletonGroup>
  );
}

function NoPersonsState({ onAdded }: { onAdded(personId: string): void }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <EmptyState
        icon="microphone"
        title={t('noPeopleTitle')}
        message={t('noPeopleMessage')}
        action={{ label: t('addPerson'), icon: 'personAdd', onPress: () => setIsPickerOpen(true) }}
      />
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('whoIsTelling')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(person) => onAdded(person.id)}
      />
    </>
  );
}

export function RecordScreen(): ReactElement {
  const params = useLocalSearchParams<{ promptId?: string; promptText?: string }>();
  const entitlementQuery = useEntitlementQuery();
  const treeQuery = useTreeQuery();
  const entitlement = entitlementQuery.data;
  const { teller, chooseTeller } = useTellerChoice(treeQuery.data?.persons ?? []);

  function renderUnreadyState(): ReactElement {
    if (entitlement?.plan === 'none') {
      return <PlanContent promptId={params.promptId} promptText={params.promptText} />;
    }
    if (entitlement && treeQuery.data) return <NoPersonsState onAdded={chooseTeller} />;
    const failedQuery = [entitlementQuery, treeQuery].find((query) => query.isError && !query.data);
    if (!failedQuery) return <RecordSkeleton />;
    const refetchQueries = (): Promise<unknown> =>
      Promise.all([entitlementQuery.refetch(), treeQuery.refetch()]);
    return <ErrorState error={failedQuery.error} onRetry={refetchQueries} />;
  }

  if (entitlement && entitlement.plan !== 'none' && teller) {
    return <RecordSetup entitlement={entitlement} teller={teller} onTellerChange={chooseTeller} />;
  }
  return <RecordFrame>{renderUnreadyState()}</RecordFrame>;
}

const styles = StyleSheet.create({
  control: {
    alignSelf: 'center',
    marginTop: spacing.md,
  },
});
