import type { Account } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { ErrorState, Skeleton, SkeletonGroup } from '../../shared/components';

/** Shows the loading and error states of a form whose default values come from the account. */
export function AccountLoader({
  children,
}: {
  children: (account: Account) => ReactElement;
}): ReactElement {
  const accountQuery = useAccountQuery();

  if (accountQuery.data) return children(accountQuery.data);
  if (accountQuery.isError)
    return <ErrorState error={accountQuery.error} onRetry={accountQuery.refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton height={84} />
      <Skeleton height={84} />
      <Skeleton height={56} />
    </SkeletonGroup>
  );
}
