import { useUser } from '../../infrastructure/session/session-context';
import { showConfirmation } from '../../shared/feedback';
import { useSignOutMutation } from '../auth/auth-queries';
import { t } from './account-text';
import { useUnsentRecordingCount } from './use-unsent-recording-count';

export function useSignOut(): { confirmSignOut: () => Promise<void>; isSigningOut: boolean } {
  const { email } = useUser();
  const count = useUnsentRecordingCount();
  const signOutMutation = useSignOutMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.unsentMessage', { count, email }) : t('signOut.message', { email }),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return { confirmSignOut, isSigningOut: signOutMutation.isPending };
}
