import { formatInviteCode, type Invite } from '@oftentold/contracts';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamily } from '../../infrastructure/session/family-context';
import { showConfirmation } from '../../shared/feedback';
import { formatDayMonth } from '../../shared/i18n';
import { showChangeResult, showFamilyError } from './family-feedback';
import { t } from './family-text';
import { useRevokeInviteMutation } from './invite-queries';

type InviteActions = Record<'shareInvite' | 'copyInvite' | 'revokeInvite', () => void>;

export function useInviteActions({
  id,
  url,
  status,
  expiresAt,
  code: rawCode,
}: Invite): InviteActions {
  const { sharing, clipboard } = useServices();
  const familyName = useFamily().name;
  const revokeMutation = useRevokeInviteMutation();
  const code = formatInviteCode(rawCode);

  function confirmRevocation(): Promise<boolean> {
    return showConfirmation({
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage', { code }),
      confirmLabel: t('invites.revoke'),
      isDestructive: true,
    });
  }

  return {
    shareInvite() {
      const date = formatDayMonth(expiresAt);
      sharing
        .shareText(t('invites.shareMessage', { familyName, url, code, date }))
        .catch(showFamilyError);
    },
    copyInvite: () => showChangeResult(clipboard.copyText(code), t('invites.copied')),
    async revokeInvite() {
      if (status === 'expired' || (await confirmRevocation()))
        revokeMutation.mutate(id, { onError: showFamilyError });
    },
  };
}
