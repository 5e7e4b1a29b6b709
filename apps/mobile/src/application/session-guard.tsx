import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import {
  UserContext,
  useSession,
  useSessionActions,
} from '../infrastructure/session/session-context';

/** Redirects a signed-out user to sign-in, and stores the requested link as `pendingHref`. */
export function SessionGuard({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const { setPendingHref } = useSessionActions();
  const currentHref = useUnstableGlobalHref();
  // Null after a sign-out: the next user must not open the previous user's screen.
  const [requestedHref] = useState(session ? null : currentHref);

  useEffect(() => {
    if (requestedHref) setPendingHref(requestedHref);
  }, [requestedHref, setPendingHref]);

  if (!session) return <Redirect href="/welcome" />;
  return <UserContext value={session.user}>{children}</UserContext>;
}
