import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../shared/components';
import { showConfirmation, showToast } from '../../../shared/feedback';
import { useRevokeQrLinksMutation } from './print-queries';
import { t } from './print-text';

interface RevokeQrLinksRowProps {
  personId: string;
  linkCount: number;
}

export function RevokeQrLinksRow({
  personId,
  linkCount,
}: RevokeQrLinksRowProps): ReactElement | null {
  const revokeMutation = useRevokeQrLinksMutation(personId);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('qrCodes.confirmTitle'),
      message: t('qrCodes.confirmMessage'),
      confirmLabel: t('qrCodes.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeMutation.mutate(undefined, {
      onSuccess: () => showToast({ message: t('qrCodes.revoked') }),
    });
  }

  if (linkCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon="lock"
        title={t('qrCodes.revoke')}
        subtitle={t('qrCodes.revokeDetail', { count: linkCount })}
        isDisabled={revokeMutation.isPending}
        onPress={() => void confirmRevocation()}
      />
    </ListGroup>
  );
}
