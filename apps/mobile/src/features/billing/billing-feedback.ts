import type { PurchaseResult } from '../../infrastructure/platform/account-services';
import { showAlert, showErrorToast, showToast } from '../../shared/feedback';
import { triggerHaptic } from '../../shared/haptics';
import { getErrorMessage } from '../../shared/i18n';
import { useRestoreMutation } from './billing-queries';
import { PURCHASE_ERROR_MESSAGES, t } from './billing-text';

const RESTORE_TONES = {
  restored: 'neutral',
  not_found: 'info',
  unavailable: 'info',
  failed: 'error',
} as const;

export function showPurchaseStatus(status: PurchaseResult['status']): void {
  if (status === 'purchased') triggerHaptic('success');

  if (status === 'purchased' || status === 'cancelled') {
    showToast({
      message: t(`purchase.${status}`),
      tone: status === 'cancelled' ? 'info' : 'neutral',
    });
  } else if (status === 'unavailable') {
    void showAlert({ title: t('unavailable.title'), message: t('unavailable.message') });
  } else {
    void showAlert({
      title: t(`purchase.${status}.title`),
      message: t(`purchase.${status}.message`),
    });
  }
}

export function showPurchaseError(error: Error): void {
  void showAlert({
    title: t('purchase.unconfirmed'),
    message: getErrorMessage(error, PURCHASE_ERROR_MESSAGES),
  });
}

export function useRestorePurchases(): { restorePurchases: () => void; isRestoring: boolean } {
  const restoreMutation = useRestoreMutation();
  return {
    isRestoring: restoreMutation.isPending,
    restorePurchases: () =>
      restoreMutation.mutate(undefined, {
        onSuccess: (status) =>
          showToast({
            message: t(`restore.${status}`),
            tone: RESTORE_TONES[status],
          }),
        onError: (error) => showErrorToast(error, PURCHASE_ERROR_MESSAGES),
      }),
  };
}
