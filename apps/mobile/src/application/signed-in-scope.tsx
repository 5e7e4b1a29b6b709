import type { ReactElement } from 'react';
import { StorePurchaseSync } from '../features/billing/store-purchase-sync';
import { UserContext, useSession } from '../infrastructure/session/session-context';

/** Mounts the background work of the signed-in user, once and beside the navigator. */
export function SignedInScope(): ReactElement | null {
  const session = useSession();
  if (!session) return null;
  return (
    <UserContext value={session.user}>
      <StorePurchaseSync />
    </UserContext>
  );
}
