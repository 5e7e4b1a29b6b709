import { formatInviteCode, type Invite, type InviteStatus } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { IconButton, type IconName, ListRow } from '../../shared/components';
import { type MenuAction, showActionMenu } from '../../shared/feedback';
import { commonText, formatDayMonth } from '../../shared/i18n';
import { t } from './family-text';
import { useInviteActions } from './use-invite-actions';

const STATUS_ICONS: Record<InviteStatus, IconName> = {
  pending: 'mail',
  expired: 'hourglass',
  used: 'checkCircle',
};

export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { status, personName, usedByName, expiresAt } = invite;
  const { shareInvite, copyInvite, revokeInvite } = useInviteActions(invite);
  const code = formatInviteCode(invite.code);

  const pendingActions: MenuAction[] = [
    { icon: 'share', label: t('invites.share'), onPress: shareInvite },
    { icon: 'copy', label: t('invites.copyCode'), onPress: copyInvite },
    { icon: 'close', label: t('invites.revoke'), isDestructive: true, onPress: revokeInvite },
  ];
  const expiredActions: MenuAction[] = [
    { icon: 'delete', label: commonText('remove'), onPress: revokeInvite },
  ];
  const showOptions = (): void =>
    showActionMenu({
      title: code,
      actions: status === 'pending' ? pendingActions : expiredActions,
    });

  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      title={personName ? `${code} · ${personName}` : code}
      subtitle={t(`invites.status.${status}`, {
        date: formatDayMonth(expiresAt),
        name: usedByName ?? t('invites.formerMember'),
      })}
      trailing={
        status !== 'used' && (
          <IconButton icon="more" label={t('invites.options', { code })} onPress={showOptions} />
        )
      }
    />
  );
}
