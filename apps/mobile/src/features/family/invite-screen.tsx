import type { Invite } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useFamily } from '../../infrastructure/session/family-context';
import {
  Banner,
  ListGroup,
  OfflineNotice,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../shared/components';
import { t } from './family-text';
import { InviteCard } from './invite-card';
import { useInvitesQuery } from './invite-queries';
import { InviteRow } from './invite-row';
import { type MembersWithSeats, useMembersWithSeatsQuery } from './member-queries';
import { MemberRow } from './member-row';
import { SeatsSection } from './seats-section';

function InviteSection({ invites }: { invites: Invite[] }): ReactElement {
  return (
    <>
      <InviteCard invite={invites.find(({ status }) => status === 'pending')} />
      {invites.length > 0 && (
        <ListGroup title={t('invites.listTitle')}>
          {invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function MembersSection({
  membersWithSeats: { members, seats },
  isOwner,
}: {
  membersWithSeats: MembersWithSeats;
  isOwner: boolean;
}): ReactElement {
  const ownerName = members.find(({ role }) => role === 'owner')?.displayName ?? '';
  return (
    <>
      {!isOwner && <Banner message={t('invites.ownerOnly', { ownerName })} />}
      <ListGroup title={t('members.title', { count: members.length })}>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} seats={seats} />
        ))}
      </ListGroup>
      <SeatsSection seats={seats} isOwner={isOwner} />
    </>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={200} />
      <Skeleton width={120} height={16} />
      <Skeleton height={150} />
    </SkeletonGroup>
  );
}

export function InviteScreen(): ReactElement {
  const family = useFamily();
  const isOwner = family.role === 'owner';
  const membersQuery = useMembersWithSeatsQuery();
  const invitesQuery = useInvitesQuery();
  const invites = isOwner ? invitesQuery.data : [];
  const error = membersQuery.error ?? invitesQuery.error;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([membersQuery.refetch(), isOwner && invitesQuery.refetch()]);
  }

  return (
    <Screen
      header={
        <StackHeader
          eyebrow={family.name}
          title={t(isOwner ? 'invites.title' : 'invites.memberTitle')}
        />
      }
      onRefresh={refetchQueries}
    >
      {membersQuery.data && invites ? (
        <>
          <OfflineNotice />
          {isOwner && <InviteSection invites={invites} />}
          <MembersSection membersWithSeats={membersQuery.data} isOwner={isOwner} />
        </>
      ) : (
        <QueryFallback query={{ error, refetch: refetchQueries }} skeleton={<InviteSkeleton />} />
      )}
    </Screen>
  );
}
