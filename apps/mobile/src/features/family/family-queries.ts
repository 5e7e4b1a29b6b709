import { type Account, type Family, routes } from '@oftentold/contracts';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { accountQueryKey } from '../../infrastructure/session/account-queries';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useSessionActions } from '../../infrastructure/session/session-context';
import { billingKeys } from '../billing/billing-queries';

/** Saves the user's name, runs `enterFamily`, and makes the resulting family the active one. */
function useEnterFamilyMutation<Input extends { displayName: string }>(
  enterFamily: (input: Input) => Promise<Family>,
): UseMutationResult<Family, Error, Input> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const { setActiveFamilyId } = useSessionActions();

  return useMutation({
    async mutationFn(input) {
      await callRoute(routes.renameUser, { body: { displayName: input.displayName } });
      return enterFamily(input);
    },
    // The cache is updated directly: if a refetch failed here, the user would create a second family.
    async onSuccess(family, { displayName }) {
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      queryClient.setQueryData<Account>(
        accountQueryKey,
        (account) =>
          account && {
            user: { ...account.user, displayName },
            families: [...account.families.filter(({ id }) => id !== family.id), family],
          },
      );
      await setActiveFamilyId(family.id);
    },
  });
}

export function useCreateFamilyMutation(): UseMutationResult<
  Family,
  Error,
  { displayName: string; name: string }
> {
  const { callRoute } = useApi();
  return useEnterFamilyMutation(({ name }) => callRoute(routes.createFamily, { body: { name } }));
}

export function useJoinFamilyMutation(): UseMutationResult<
  Family,
  Error,
  { displayName: string; code: string }
> {
  const { callRoute } = useApi();
  return useEnterFamilyMutation(({ code }) => callRoute(routes.redeemInvite, { body: { code } }));
}

export function useRenameUserMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (displayName) => callRoute(routes.renameUser, { body: { displayName } }),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['families'] });
      await queryClient.invalidateQueries({ queryKey: accountQueryKey });
    },
  });
}

export function useRenameFamilyMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (name) => callRoute(routes.renameFamily, { params: { familyId }, body: { name } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountQueryKey }),
  });
}

export function useLeaveFamilyMutation(): UseMutationResult<unknown, Error, void> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: () => callRoute(routes.leaveFamily, { params: { familyId } }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: accountQueryKey });
      // Leaving also ends a seat.
      void queryClient.invalidateQueries({ queryKey: billingKeys.entitlement });
    },
  });
}
