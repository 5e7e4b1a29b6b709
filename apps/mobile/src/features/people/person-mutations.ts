import {
  ApiError,
  type Person,
  type RouteInput,
  routes,
  type Routes,
  type Tree,
} from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { accountQueryKey } from '../../infrastructure/session/account-queries';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { treeKeys } from './person-queries';

const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;
const CREATE_PERSON_KEY = ['createPerson'];

type Body<Name extends 'createPerson' | 'updatePerson' | 'mergePersons'> = RouteInput<
  Routes[Name]
>['body'];

type PersonMutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

function upsertPerson(tree: Tree, person: Person): Tree {
  const isKnown = tree.persons.some(({ id }) => id === person.id);
  const persons = isKnown
    ? tree.persons.map((existing) => (existing.id === person.id ? person : existing))
    : [...tree.persons, person];
  return { ...tree, persons };
}

/** Names, years and links appear in books, prompts and the account, so all of them are refetched. */
function useTreeMutation<Result extends Person | null, Variables>(
  sendRequest: (familyId: string, variables: Variables) => Promise<Result>,
  mutationKey?: string[],
): PersonMutation<Result, Variables> {
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn: (variables: Variables) => sendRequest(familyId, variables),
    onSuccess(person) {
      if (person) {
        queryClient.setQueryData<Tree>(
          treeKeys.tree(familyId),
          (tree) => tree && upsertPerson(tree, person),
        );
      }
      void queryClient.invalidateQueries({ queryKey: ['families', familyId] });
      void queryClient.invalidateQueries({ queryKey: accountQueryKey });
    },
    onError(error) {
      // A refusal usually means that the cached tree is out of date.
      if (error instanceof ApiError)
        void queryClient.invalidateQueries({ queryKey: treeKeys.tree(familyId) });
    },
  });
}

function getCallOptions(body: { photoBase64?: string | null }): { timeoutMs?: number } {
  return body.photoBase64 ? { timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS } : {};
}

export function useCreatePersonMutation(): PersonMutation<Person, Body<'createPerson'>> {
  const { callRoute } = useApi();
  return useTreeMutation(
    (familyId, body) =>
      callRoute(routes.createPerson, { params: { familyId }, body }, getCallOptions(body)),
    CREATE_PERSON_KEY,
  );
}

/** Returns the person whom this user added most recently, for a few minutes after that. */
export function useLastCreatedPersonId(): string | undefined {
  const personIds = useMutationState({
    filters: { mutationKey: CREATE_PERSON_KEY, status: 'success' },
    select: ({ state }) => (state.data as Person).id,
  });
  return personIds.at(-1);
}

export function useUpdatePersonMutation(
  personId: string,
): PersonMutation<Person, Body<'updatePerson'>> {
  const { callRoute } = useApi();
  return useTreeMutation((familyId, body) =>
    callRoute(routes.updatePerson, { params: { familyId, personId }, body }, getCallOptions(body)),
  );
}

export function useMergePersonsMutation(
  personId: string,
): PersonMutation<Person, Body<'mergePersons'>> {
  const { callRoute } = useApi();
  return useTreeMutation((familyId, body) =>
    callRoute(routes.mergePersons, { params: { familyId, personId }, body }),
  );
}

export function useDeletePersonMutation(personId: string): PersonMutation<null, void> {
  const { callRoute } = useApi();
  return useTreeMutation(async (familyId) => {
    await callRoute(routes.deletePerson, { params: { familyId, personId } });
    return null;
  });
}

export function useUnlinkPersonMutation(personId: string): PersonMutation<null, void> {
  const { callRoute } = useApi();
  return useTreeMutation(async (familyId) => {
    await callRoute(routes.unlinkPerson, { params: { familyId, personId } });
    return null;
  });
}

export function useResolveClaimMutation(
  personId: string,
  userId: string,
): PersonMutation<null, { isApproved: boolean }> {
  const { callRoute } = useApi();
  return useTreeMutation(async (familyId, body) => {
    await callRoute(routes.resolvePersonClaim, { params: { familyId, personId, userId }, body });
    return null;
  });
}
