import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '../../infrastructure/session/session-context';
import { IconButton } from '../../shared/components';
import { showActionMenu } from '../../shared/feedback';
import { useUploads } from '../uploads/upload-hooks';
import { t } from './account-text';
import { useSignOut } from './use-sign-out';

/** The account actions of a user who has no family, and therefore no Me tab. */
export function AccountMenuButton(): ReactElement {
  const { email } = useUser();
  const hasUploads = useUploads().length > 0;
  const { confirmSignOut, isSigningOut } = useSignOut();

  function showAccountMenu(): void {
    const uploadsAction = {
      icon: 'cloudUpload',
      label: t('me.uploads'),
      onPress: () => router.push('/unsent'),
    } as const;
    showActionMenu({
      title: email,
      actions: [
        ...(hasUploads ? [uploadsAction] : []),
        { icon: 'info', label: t('me.about'), onPress: () => router.push('/about') },
        { icon: 'signOut', label: t('signOut.action'), onPress: confirmSignOut },
        {
          icon: 'delete',
          label: t('deletion.action'),
          isDestructive: true,
          onPress: () => router.push('/delete-account'),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="me"
      variant="tonal"
      label={t('me.menu')}
      isBusy={isSigningOut}
      onPress={showAccountMenu}
    />
  );
}
