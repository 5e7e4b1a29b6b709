import { useEntitlementQuery } from '../billing/billing-queries';
import { useUploads } from '../uploads/upload-hooks';
import { calculateAvailableSec } from './recording-limits';

/** The seconds that the user can still record, also offline. Undefined until the plan is known. */
export function useAvailableSec(): number | undefined {
  const entitlement = useEntitlementQuery().data;
  const uploads = useUploads();
  return entitlement && calculateAvailableSec(entitlement, uploads);
}
