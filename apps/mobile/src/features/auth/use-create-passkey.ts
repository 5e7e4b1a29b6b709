import { showToast } from '../../shared/feedback';
import { getPasskeyErrorMessage, t } from './auth-text';
import { useCreatePasskeyMutation } from './passkey-queries';

export function useCreatePasskey(onCreated?: () => void): {
  createPasskey: () => void;
  isCreating: boolean;
} {
  const createMutation = useCreatePasskeyMutation();
  return {
    isCreating: createMutation.isPending,
    createPasskey: () =>
      createMutation.mutate(undefined, {
        onError: (error) => showToast({ message: getPasskeyErrorMessage(error), tone: 'error' }),
        onSuccess(status) {
          if (status === 'cancelled')
            return showToast({ message: t('passkeys.cancelled'), tone: 'info' });
          showToast({ message: t('passkeys.created') });
          onCreated?.();
        },
      }),
  };
}
