import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { useFamily } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import {
  Avatar,
  ListGroup,
  ListRow,
  OfflineNotice,
  Screen,
  TabHeader,
  Text,
} from '../../shared/components';
import { billingKeys } from '../billing/billing-queries';
import { PersonAvatar } from '../people/person-avatar';
import { usePerson } from '../people/person-queries';
import { t } from './account-text';
import { AccountSection, FamilySection, PlanSection } from './me-sections';
import { useSignOut } from './use-sign-out';

const AVATAR_SIZE = 56;

export function MeScreen(): ReactElement {
  const family = useFamily();
  const sessionUser = useUser();
  const { id: userId, displayName, email } = useAccountQuery().data?.user ?? sessionUser;
  const person = usePerson(family.personId);
  const queryClient = useQueryClient();
  const { confirmSignOut, isSigningOut } = useSignOut();

  // The tab stays mounted, and the owner can change this user's seat at any time.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: billingKeys.entitlement, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  const avatar = person ? (
    <PersonAvatar person={person} size={AVATAR_SIZE} />
  ) : (
    <Avatar id={userId} name={displayName} size={AVATAR_SIZE} />
  );
  return (
    <Screen
      isTab
      header={
        <TabHeader
          eyebrow={t(`me.eyebrow.${family.role}`, { familyName: family.name })}
          title={displayName}
          actions={avatar}
        />
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <OfflineNotice />
      <PlanSection />
      <FamilySection />
      <AccountSection displayName={displayName} />
      <ListGroup>
        <ListRow
          icon="signOut"
          title={t('signOut.action')}
          hasChevron={false}
          isDisabled={isSigningOut}
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          isDestructive
          icon="delete"
          title={t('deletion.action')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      <Text variant="caption" align="center">
        {t('me.signedInAs', { email })}
      </Text>
    </Screen>
  );
}
