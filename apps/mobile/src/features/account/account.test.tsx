import { ApiError } from '@oftentold/contracts';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  addFamily,
  addMembership,
  addPerson,
  addStory,
  addUser,
  grantPlan,
} from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp, createTestApp, type SignedInApp } from '../../../test/render-app';
import { createUploadManifest, createUploadManifestStore } from '../uploads/upload-manifest';

async function launchWithUsage(usedSec: number) {
  const app = createSignedInApp();
  grantPlan(app.state, app.user.id, 'keepsake', usedSec);
  await app.launch('/me');
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Your e-mail');
}

describe('Me', () => {
  it.each([
    [88 * 60, '212 minutes left'],
    [300 * 60 - 40, '40 seconds left'],
    [300 * 60, '0 minutes left'],
  ])('shows usedSec %i as %s', async (usedSec, expectedText) => {
    await launchWithUsage(usedSec);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the minutes used', async () => {
    await launchWithUsage(88 * 60);

    expect(await screen.findByText('88 of 300 used')).toBeOnTheScreen();
  });

  it('shows the cached plan offline', async () => {
    const app = await launchWithUsage(0);
    await screen.findByText('Keepsake plan');

    await app.setOnline(false);
    await app.launch('/me');

    expect(await screen.findByText('Keepsake plan')).toBeOnTheScreen();
  });

  it('renames the user', async () => {
    await createSignedInApp().launch('/me');

    await pressButton('Change your name');
    await typeText('Your name', 'Clara Costa');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Clara Costa' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const app = createSignedInApp();
    await app.launch('/me');

    await signOut();

    expect(app.state.userIdsByToken.size).toBe(0);
  });

  it('removes the stored token while offline', async () => {
    const app = await launchWithUsage(0);
    await screen.findByText('Keepsake plan');
    await app.setOnline(false);

    await signOut();

    expect(app.services.secureStorage.items.size).toBe(0);
  });
});

describe('Delete account', () => {
  async function launchWithStories(app: SignedInApp) {
    const story = {
      tellerPersonId: addPerson(app.state, app.familyId).id,
      recordedByUserId: app.user.id,
    };
    addStory(app.state, app.familyId, story);
    addStory(app.state, app.familyId, story);
    await app.launch('/delete-account');
    return app;
  }

  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete for good');
    await screen.findByLabelText('Your e-mail');
  }

  function createOwnerWithMember() {
    const app = createSignedInApp();
    const member = addUser(app.state, { displayName: 'Rosa' });
    addMembership(app.state, app.familyId, member.id);
    return { ...app, member };
  }

  it('transfers the stories to the owner by default', async () => {
    const app = await launchWithStories(createSignedInApp({ role: 'member' }));

    await confirmDeletion();

    expect(app.state.stories.map((story) => story.recordedByUserId)).toEqual([
      app.owner.id,
      app.owner.id,
    ]);
  });

  it('counts the stories that would be lost', async () => {
    await launchWithStories(createSignedInApp({ role: 'member' }));

    await pressButton(/Delete them/, 'radio');

    expect(await screen.findByRole('alert', { name: 'Your family would lose' })).toHaveTextContent(
      /2 stories told by Ada/,
    );
  });

  it('deletes the stories when storyDisposition is delete', async () => {
    const app = await launchWithStories(createSignedInApp({ role: 'member' }));

    await pressButton(/Delete them/, 'radio');
    await confirmDeletion();

    expect(app.state.stories).toEqual([]);
  });

  it('requires an owner to choose a successor', async () => {
    await launchWithStories(createOwnerWithMember());

    await pressButton('Delete account');

    expect(
      await screen.findByRole('alert', { name: /Choose who will look after the family/ }),
    ).toBeOnTheScreen();
  });

  it('makes the chosen successor the owner', async () => {
    const app = createOwnerWithMember();
    await launchWithStories(app);

    await pressButton(/Rosa/, 'radio');
    await confirmDeletion();

    expect(app.state.families).toMatchObject([{ ownerUserId: app.member.id }]);
  });

  it('offers a sole member the export', async () => {
    await launchWithStories(createSignedInApp());

    expect(
      await screen.findByRole('button', { name: 'Download everything first' }),
    ).toBeOnTheScreen();
  });
});

describe('unsent recordings', () => {
  /** The server rejects every recording, so each stays in the upload queue. */
  function createAppWithoutQuota() {
    const app = createSignedInApp();
    app.server.handlers.saveRecording = () => {
      throw new ApiError('quota_exceeded', 'Simulated failure');
    };
    return { ...app, tellerPersonId: addPerson(app.state, app.familyId).id };
  }

  async function queueRecording(
    { services: { fileStore }, user, tellerPersonId }: ReturnType<typeof createAppWithoutQuota>,
    familyId: string,
  ) {
    const id = randomUUID();
    const path = `recordings/${id}.aac`;
    const labels = { title: null, promptId: null, promptText: null };
    await fileStore.writeText(path, 'audio');
    await createUploadManifestStore(fileStore, user.id).writeManifest(
      createUploadManifest({
        id,
        familyId,
        target: {
          kind: 'recording',
          tellerPersonId,
          mediaType: 'audio',
          durationSec: 60,
          ...labels,
        },
        files: [{ id, path, contentType: 'audio/aac', sizeBytes: 5 }],
      }),
    );
    return path;
  }

  it('are counted in the sign-out confirmation', async () => {
    const app = createAppWithoutQuota();
    await queueRecording(app, app.familyId);
    await queueRecording(app, app.familyId);
    await app.launch('/me');

    await pressButton('Sign out');

    expect(await screen.findByText(/^2 recordings haven’t been sent yet/)).toBeOnTheScreen();
  });

  it('stay in the file store after sign-out', async () => {
    const app = createAppWithoutQuota();
    const path = await queueRecording(app, app.familyId);
    await app.launch('/me');

    await signOut();

    expect(await app.services.fileStore.readText(path)).toBe('audio');
  });

  it('are counted on Delete account', async () => {
    const app = createAppWithoutQuota();
    await queueRecording(app, app.familyId);

    await app.launch('/delete-account');

    expect(
      await screen.findByRole('alert', { name: /^1 recording is still only on this phone/ }),
    ).toBeOnTheScreen();
  });

  it('can be opened from Delete account', async () => {
    const app = createAppWithoutQuota();
    await queueRecording(app, app.familyId);
    await app.launch('/delete-account');

    await pressButton('Open Uploads');

    expect(app.getPathname()).toBe('/unsent');
  });

  it('are counted on the export screen for the active family only', async () => {
    const app = createAppWithoutQuota();
    await queueRecording(app, app.familyId);
    await queueRecording(app, addFamily(app.state, app.user.id, 'The Silvas').id);

    await app.launch('/export');

    expect(
      await screen.findByRole('alert', { name: /^1 recording on this phone hasn’t been sent/ }),
    ).toBeOnTheScreen();
  });
});

describe('About', () => {
  it.each(['Version 1.0.0', 'GeoNames', 'Natural Earth', 'FFmpeg'])(
    'shows %s without a session',
    async (expectedText) => {
      await createTestApp().launch('/about');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
