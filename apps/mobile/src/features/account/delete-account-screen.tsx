import type { FamilyDeletionPreview, StoryDisposition } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/components';
import { showConfirmation, showErrorToast, showToast } from '../../shared/feedback';
import { useEntitlementQuery } from '../billing/billing-queries';
import { t } from './account-text';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from './deletion-queries';
import { countDeletedStories, listSuccessors, listTransferableStoryCounts } from './deletion-rules';
import { DispositionSection, SoleMemberSection, SuccessorSection } from './deletion-sections';
import { useUnsentRecordingCount } from './use-unsent-recording-count';

function confirmDeletion(
  families: FamilyDeletionPreview[],
  storyDisposition: StoryDisposition,
): Promise<boolean> {
  const deletedCount = countDeletedStories(families, storyDisposition);
  const hasStories = listTransferableStoryCounts(families).length > 0;
  const losslessMessage = t(hasStories ? 'deletion.confirmKept' : 'deletion.confirmNoStories');
  return showConfirmation({
    title: t('deletion.confirmTitle'),
    message:
      deletedCount > 0 ? t('deletion.confirmLoss', { count: deletedCount }) : losslessMessage,
    confirmLabel: t('deletion.confirm'),
    isDestructive: true,
  });
}

function DeletionNotices(): ReactElement {
  const unsentCount = useUnsentRecordingCount();
  const entitlement = useEntitlementQuery().data;
  const hasOwnPlan = entitlement && entitlement.plan !== 'none' && !entitlement.seatOf;
  return (
    <>
      <Text color="textSecondary" style={styles.summary}>
        {t('deletion.summary')} {hasOwnPlan && t('deletion.subscription')}
      </Text>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('deletion.unsent', { count: unsentCount })}
          action={{ label: t('deletion.openUploads'), onPress: () => router.push('/unsent') }}
        />
      )}
    </>
  );
}

function DeletionForm({ families }: { families: FamilyDeletionPreview[] }): ReactElement {
  const deleteMutation = useDeleteAccountMutation();
  const [storyDisposition, setStoryDisposition] = useState<StoryDisposition>('transfer');
  const [successorIds, setSuccessorIds] = useState<Record<string, string>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const storyCounts = listTransferableStoryCounts(families);

  async function deleteAccount(): Promise<void> {
    setIsSubmitted(true);
    const successors = listSuccessors(families, successorIds);
    if (!successors || !(await confirmDeletion(families, storyDisposition))) return;
    await deleteMutation.mutateAsync({ storyDisposition, successors }).then(
      () => showToast({ message: t('deletion.deleted') }),
      (error) => showErrorToast(error, { successor_required: t('deletion.successorChanged') }),
    );
  }

  return (
    <>
      <DeletionNotices />
      {families
        .filter(({ memberStatus }) => memberStatus === 'sole_member')
        .map((family) => (
          <SoleMemberSection key={family.familyId} family={family} />
        ))}
      {storyCounts.length > 0 && (
        <DispositionSection
          storyCounts={storyCounts}
          storyDisposition={storyDisposition}
          onSelect={setStoryDisposition}
        />
      )}
      {families
        .filter(({ memberStatus }) => memberStatus === 'owner')
        .map((family) => (
          <SuccessorSection
            key={family.familyId}
            family={family}
            successorId={successorIds[family.familyId]}
            isErrorShown={isSubmitted}
            onSelect={(userId) => setSuccessorIds({ ...successorIds, [family.familyId]: userId })}
          />
        ))}
      <View style={styles.submit}>
        <Button
          variant="destructive"
          label={t('deletion.action')}
          isBusy={deleteMutation.isPending}
          onPress={() => void deleteAccount()}
        />
      </View>
    </>
  );
}

function DeletionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={52} />
      <Skeleton height={190} />
    </SkeletonGroup>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const previewQuery = useDeletionPreviewQuery();

  return (
    <Screen header={<StackHeader eyebrow={t('deletion.eyebrow')} title={t('deletion.action')} />}>
      {previewQuery.data ? (
        <DeletionForm families={previewQuery.data} />
      ) : (
        <QueryFallback query={previewQuery} skeleton={<DeletionSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginBottom: spacing.xs,
  },
  submit: {
    marginTop: 'auto',
    paddingTop: spacing.md,
  },
});
