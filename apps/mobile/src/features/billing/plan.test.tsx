import { act, screen } from '@testing-library/react-native';
import { grantPlan } from '../../../test/in-memory-server/seed';
import { pressButton } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';
import { createUnavailableBilling } from '../../infrastructure/platform/native/account-billing';

describe('Plan', () => {
  it("shows the store's localized price", async () => {
    await createSignedInApp().launch('/plan');

    expect(await screen.findByText('€7.99 a month')).toBeOnTheScreen();
  });

  it('omits the individual plans when offers is family', async () => {
    await createSignedInApp().launch('/plan?offers=family');

    await screen.findByRole('button', { name: 'Choose Family Keepsake' });

    expect(screen.queryByRole('button', { name: 'Choose Keepsake' })).toBeNull();
  });

  it('shows the minutes of a purchased plan', async () => {
    await createSignedInApp().launch('/plan');

    await pressButton('Choose Legacy');

    expect(await screen.findByText('900 minutes left')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['failed', 'The purchase didn’t go through'],
  ] as const)('reports a purchase with status %s', async (status, expectedText) => {
    const app = createSignedInApp();
    jest.spyOn(app.services.billing, 'purchase').mockResolvedValue({ status });
    await app.launch('/plan');

    await pressButton('Choose Keepsake');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('redeems a purchase on reconnect when the server was unreachable', async () => {
    const app = createSignedInApp();
    await app.launch('/plan');
    await screen.findByRole('button', { name: 'Choose Keepsake' });
    await app.setOnline(false);
    await pressButton('Choose Keepsake');
    await pressButton('OK');

    await app.setOnline(true);

    expect(await screen.findByText('300 minutes left')).toBeOnTheScreen();
  });

  it('redeems a renewal when the app returns to the foreground', async () => {
    const app = createSignedInApp();
    await app.launch('/plan');
    await screen.findByText('Free reader');
    await app.services.billing.purchase('keepsake');

    await act(async () => app.services.appState.setForeground(false));
    await act(async () => app.services.appState.setForeground(true));

    expect(await screen.findByText('300 minutes left')).toBeOnTheScreen();
  });

  it('does not offer a family plan to a member', async () => {
    await createSignedInApp({ role: 'member' }).launch('/plan');

    await screen.findByRole('button', { name: 'Choose Keepsake' });

    expect(screen.queryByRole('button', { name: /Choose Family/ })).toBeNull();
  });

  it('shows no price with the production Billing', async () => {
    const app = createSignedInApp();
    Object.assign(app.services.billing, createUnavailableBilling());
    await app.launch('/plan');

    await screen.findByText('Plans can’t be bought in this app yet');

    expect(screen.queryByText(/€/)).toBeNull();
  });

  it('restores a purchase', async () => {
    const app = createSignedInApp();
    const purchase = { planId: 'keepsake', purchaseToken: 'keepsake' } as const;
    jest.spyOn(app.services.billing, 'restore').mockResolvedValue({ status: 'restored', purchase });
    await app.launch('/plan');

    await pressButton('Restore purchases');

    expect(await screen.findByText('Keepsake plan')).toBeOnTheScreen();
  });

  it('reports that there is no purchase to restore', async () => {
    await createSignedInApp().launch('/plan');

    await pressButton('Restore purchases');

    expect(await screen.findByText('We found no plan to restore.')).toBeOnTheScreen();
  });

  it('sends the question of a free reader to requestRecording', async () => {
    const app = createSignedInApp({ role: 'member' });
    grantPlan(app.state, app.owner.id, 'keepsake');
    const requestRecording = jest.spyOn(app.server.handlers, 'requestRecording');
    await app.launch('/plan?promptText=Who%20was%20your%20best%20friend');

    await pressButton('Ask someone to record me');
    await screen.findByText(/We’ve asked your family/);

    expect(requestRecording).toHaveBeenCalledWith(
      expect.objectContaining({ body: { promptId: null, promptText: 'Who was your best friend' } }),
    );
  });
});
