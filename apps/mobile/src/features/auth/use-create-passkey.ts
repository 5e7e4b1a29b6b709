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
          showToast({
            message: t(status === 'completed' ? 'passkeys.created' : 'passkeys.cancelled'),
          });
          if (status === 'completed') onCreated?.();
        },
      }),
  };
}
