import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { useFamily } from '../../infrastructure/session/family-context';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Skeleton,
  SkeletonGroup,
} from '../../shared/components';
import { commonText, formatNumber } from '../../shared/i18n';
import { usePasskeysQuery } from '../auth/passkey-queries';
import { useRestorePurchases } from '../billing/billing-feedback';
import { useEntitlementQuery } from '../billing/billing-queries';
import { UsageCard } from '../billing/usage-card';
import { useRenameUserMutation } from '../family/family-queries';
import { useInvitesQuery } from '../family/invite-queries';
import { NameSheet } from '../family/name-sheet';
import { useUploads } from '../uploads/upload-hooks';
import { getUploadSummaryText } from '../uploads/upload-status-text';
import { t } from './account-text';

export function PlanSection(): ReactElement {
  const entitlementQuery = useEntitlementQuery();

  if (entitlementQuery.data) {
    return (
      <UsageCard entitlement={entitlementQuery.data}>
        <Button variant="secondary" label={t('me.seePlans')} onPress={() => router.push('/plan')} />
      </UsageCard>
    );
  }
  if (entitlementQuery.isError) {
    return (
      <Banner
        tone="error"
        message={t('me.planError')}
        action={{ label: commonText('retry'), onPress: () => void entitlementQuery.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={235} />
    </SkeletonGroup>
  );
}

export function FamilySection(): ReactElement {
  const { role } = useFamily();
  const invites = useInvitesQuery().data ?? [];
  const pendingCount =
    role === 'owner' ? invites.filter(({ status }) => status === 'pending').length : 0;
  const uploadCount = useUploads().length;

  return (
    <ListGroup title={t('me.family')}>
      <ListRow
        icon="invite"
        title={t(`me.invite.${role}`)}
        value={pendingCount > 0 ? t('me.pendingInvites', { count: pendingCount }) : undefined}
        onPress={() => router.push('/invite')}
      />
      <ListRow
        icon="cloudUpload"
        title={t('me.uploads')}
        value={getUploadSummaryText(uploadCount)}
        onPress={() => router.push('/uploads')}
      />
      <ListRow icon="download" title={t('me.export')} onPress={() => router.push('/export')} />
      <ListRow icon="tree" title={t('me.importTree')} onPress={() => router.push('/import-tree')} />
      <ListRow icon="archive" title={t('me.deleted')} onPress={() => router.push('/deleted')} />
    </ListGroup>
  );
}

export function AccountSection({ displayName }: { displayName: string }): ReactElement {
  const familyCount = useAccountQuery().data?.families.length ?? 1;
  const passkeyCount = usePasskeysQuery().data?.length;
  const renameMutation = useRenameUserMutation();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListGroup title={t('me.account')}>
        <ListRow
          icon="passkey"
          title={t('me.passkeys')}
          value={passkeyCount ? formatNumber(passkeyCount) : undefined}
          onPress={() => router.push('/passkeys')}
        />
        <ListRow
          icon="restore"
          title={t('me.restore')}
          value={isRestoring ? t('me.restoring') : undefined}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
        <ListRow
          icon="family"
          title={t('me.families')}
          value={formatNumber(familyCount)}
          onPress={() => router.push('/families')}
        />
        <ListRow icon="edit" title={t('me.name')} onPress={() => setIsRenaming(true)} />
        <ListRow icon="info" title={t('me.about')} onPress={() => router.push('/about')} />
      </ListGroup>
      {isRenaming && (
        <NameSheet
          field="userName"
          currentName={displayName}
          renameMutation={renameMutation}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
