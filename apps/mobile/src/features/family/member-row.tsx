import type { Member, Seats } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useFamily } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { Avatar, IconButton, ListRow } from '../../shared/components';
import { type MenuAction, showActionMenu, showConfirmation } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { showChangeResult } from './family-feedback';
import { t } from './family-text';
import { type MemberChange, useChangeMemberMutation } from './member-queries';

function MemberMenuButton({ member, seats }: { member: Member; seats: Seats }): ReactElement {
  const changeMutation = useChangeMemberMutation(member.userId);
  const name = member.displayName;

  function applyChange(change: MemberChange, successMessage: string): Promise<void> {
    return showChangeResult(changeMutation.mutateAsync(change), successMessage);
  }

  async function transferOwnership(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('members.transferTitle', { name }),
      message: t('members.transferMessage', { name }),
      confirmLabel: t('members.transfer'),
    });
    if (isConfirmed) await applyChange('transferOwnership', t('members.transferred', { name }));
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: commonText('remove'),
      isDestructive: true,
    });
    if (isConfirmed) await applyChange('removeMember', t('members.removed', { name }));
  }

  const seatAction: MenuAction = seats.holderUserIds.includes(member.userId)
    ? {
        icon: 'microphoneOff',
        label: t('seats.withdraw'),
        onPress: () => applyChange('withdrawSeat', t('seats.withdrawn', { name })),
      }
    : {
        icon: 'microphone',
        label: t('seats.assign'),
        onPress: () => applyChange('assignSeat', t('seats.assigned', { name })),
      };
  const actions: MenuAction[] = [
    ...(seats.seatCount > 0 ? [seatAction] : []),
    { icon: 'swap', label: t('members.transfer'), onPress: transferOwnership },
    {
      icon: 'personRemove',
      label: t('members.remove'),
      isDestructive: true,
      onPress: removeMember,
    },
  ];

  return (
    <IconButton
      icon="more"
      label={t('members.options', { name })}
      isBusy={changeMutation.isPending}
      onPress={() => showActionMenu({ title: name, actions })}
    />
  );
}

export function MemberRow({ member, seats }: { member: Member; seats: Seats }): ReactElement {
  const { userId, personId, role, displayName: name } = member;
  const isSelf = useUser().id === userId;
  const canManage = useFamily().role === 'owner' && !isSelf;

  return (
    <ListRow
      leading={<Avatar id={personId ?? userId} name={name} size={44} />}
      title={isSelf ? t('members.self', { name }) : name}
      subtitle={t(seats.holderUserIds.includes(userId) ? `seats.holder.${role}` : `roles.${role}`)}
      trailing={canManage && <MemberMenuButton member={member} seats={seats} />}
    />
  );
}
