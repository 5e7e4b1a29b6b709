import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { createUser } from '../../apps/server/test/account-fixtures';
import { useTestServer } from '../../apps/server/test/use-test-server';
import { createFakePurchaseToken } from '../app/fake-purchase-token';
import { fakePurchaseVerifier } from './fake-purchase-verifier';

// The test server has the production verifier.
const server = useTestServer();
const purchase = {
  purchaseId: 'first',
  planId: 'legacy',
  purchasedAt: new Date('2027-01-31T09:00:00Z'),
} as const;
const purchaseToken = createFakePurchaseToken(purchase);

it('verifies a fake token as one paid month', async () => {
  expect(await fakePurchaseVerifier.verifyPurchase(purchaseToken)).toEqual({
    ...purchase,
    expiresAt: new Date('2027-02-28T09:00:00Z'),
  });
});

it('rejects a malformed token', async () => {
  expect(await fakePurchaseVerifier.verifyPurchase('legacy')).toBeNull();
});

it('cannot redeem a fake token with the production verifier', async () => {
  const user = await createUser(server);

  const redemption = user.callRoute(routes.redeemPurchase, { body: { purchaseToken } });

  await expect(redemption).rejects.toMatchObject({ code: 'purchase_invalid' });
});
