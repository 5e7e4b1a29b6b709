import { type BookOptions, type FamilyExport, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { showExportError } from './export-text';

const PROCESSING_POLL_INTERVAL_MS = 1_000;

export type ExportMutation<Input> = UseMutationResult<unknown, Error, Input>;

function getExportsKey(familyId: string): string[] {
  return ['families', familyId, 'exports'];
}

/** Selects the caller's PDF of a person's book, or their archive when `personId` is null. */
export function useExportQuery(personId: string | null): UseQueryResult<FamilyExport | null> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: getExportsKey(familyId),
    queryFn: async () => (await callRoute(routes.listExports, { params: { familyId } })).exports,
    select: (exports) => exports.find((entry) => entry.personId === personId) ?? null,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'processing')
        ? PROCESSING_POLL_INTERVAL_MS
        : false,
  });
}

/** Stays pending until the exports are refetched, and shows its own error toast. */
export function useExportMutation<Input>(
  sendRequest: (familyId: string, input: Input) => Promise<unknown>,
): ExportMutation<Input> {
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  return useMutation<unknown, Error, Input>({
    mutationFn: (input) => sendRequest(familyId, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getExportsKey(familyId) }),
    onError: showExportError,
  });
}

export function useCreateArchiveExportMutation(): ExportMutation<void> {
  const { callRoute } = useApi();
  return useExportMutation((familyId) =>
    callRoute(routes.createArchiveExport, { params: { familyId } }),
  );
}

export function useCreateBookExportMutation(personId: string): ExportMutation<BookOptions> {
  const { callRoute } = useApi();
  return useExportMutation((familyId, body: BookOptions) =>
    callRoute(routes.createBookExport, { params: { familyId, personId }, body }),
  );
}

export function useDeleteExportMutation(exportId: string): ExportMutation<void> {
  const { callRoute } = useApi();
  return useExportMutation((familyId) =>
    callRoute(routes.deleteExport, { params: { familyId, exportId } }),
  );
}
