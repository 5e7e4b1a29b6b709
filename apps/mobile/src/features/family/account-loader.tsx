import type { Account } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { QueryFallback, Skeleton, SkeletonGroup } from '../../shared/components';

/** Shows the loading and error states of a form whose default values come from the account. */
export function AccountLoader({
  children,
}: {
  children: (account: Account) => ReactElement;
}): ReactElement {
  const accountQuery = useAccountQuery();

  if (accountQuery.data) return children(accountQuery.data);
  return <QueryFallback query={accountQuery} skeleton={<FormSkeleton />} />;
}

function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={84} />
      <Skeleton height={84} />
      <Skeleton height={56} />
    </SkeletonGroup>
  );
}
