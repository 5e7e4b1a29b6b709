import { ApiError, MAX_ATTACHMENT_BYTES } from '@oftentold/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { addAttachment, getAttachments } from '../../../test/in-memory-server/attachment-handlers';
import { addPerson, addStory } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

function createStoryApp(options: Parameters<typeof createSignedInApp>[0] = {}) {
  const app = createSignedInApp(options);
  const teller = addPerson(app.state, app.familyId);
  const story = addStory(app.state, app.familyId, { tellerPersonId: teller.id });
  return { ...app, storyId: story.id };
}

type StoryApp = ReturnType<typeof createStoryApp>;

async function openPicker(app: StoryApp) {
  await app.launch(`/story/${app.storyId}`);
  await pressButton('Add a photo, letter or keepsake');
}

async function openViewer(app: StoryApp, fields: Partial<Parameters<typeof addAttachment>[2]>) {
  const { id } = addAttachment(app.state, app.familyId, { storyId: app.storyId, ...fields });
  await app.launch(`/attachment/${id}?storyId=${app.storyId}`);
}

function waitForStoredAttachments(app: StoryApp, expectedAttachments: object[]) {
  return waitFor(() => expect(getAttachments(app.state)).toMatchObject(expectedAttachments));
}

describe('the picker', () => {
  it('attaches a library photo with its caption', async () => {
    const app = createStoryApp();
    await openPicker(app);

    await pressButton('Photo library');
    await typeText('Caption', ' On the quay ');
    await pressButton('Add to story');

    expect(await screen.findByRole('button', { name: 'Photo, On the quay' })).toBeOnTheScreen();
  });

  it('attaches a camera photo under the chosen kind', async () => {
    const app = createStoryApp();
    await openPicker(app);

    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Keepsake', 'radio');
    await pressButton('Add to story');

    await waitForStoredAttachments(app, [{ kind: 'keepsake', status: 'ready' }]);
  });

  it('attaches each scanned page as a letter', async () => {
    const app = createStoryApp();
    const { filePickers, createPickedFile } = app.services;
    filePickers.scanDocument.mockResolvedValue([createPickedFile(), createPickedFile()]);
    await openPicker(app);

    await pressButton('Scan a document');
    await pressButton('Add 2 to story');

    const expectedPage = { kind: 'letter', status: 'ready' };
    await waitForStoredAttachments(app, [expectedPage, expectedPage]);
  });

  it('opens Settings when the photo permission is denied', async () => {
    const app = createStoryApp();
    app.services.filePickers.photoLibraryPermission.status = 'denied';
    await openPicker(app);

    await pressButton('Photo library');
    await pressButton('Open Settings');

    expect(app.services.openSettings).toHaveBeenCalled();
  });

  it('attaches a file while the photo permission is denied', async () => {
    const app = createStoryApp();
    app.services.filePickers.photoLibraryPermission.status = 'denied';
    await openPicker(app);
    await pressButton('Photo library');

    await pressButton('Choose a file');
    await pressButton('Add to story');

    await waitForStoredAttachments(app, [{ status: 'ready' }]);
  });

  it('explains a denied camera permission', async () => {
    const app = createStoryApp();
    app.services.filePickers.cameraPermission.status = 'denied';
    await openPicker(app);

    await pressButton('Scan a document');

    expect(await screen.findByText(/can’t use the camera/)).toBeOnTheScreen();
  });

  it.each([
    [
      { sizeBytes: MAX_ATTACHMENT_BYTES + 1 },
      '“photo.jpg” is too large. A file can be up to 25 MB.',
    ],
    [{ sizeBytes: 0 }, '“photo.jpg” is empty.'],
    [
      { name: 'notes.zip', contentType: 'application/zip' },
      '“notes.zip” isn’t a picture or a PDF.',
    ],
  ])('rejects a file with %o before any upload', async (fields, expectedMessage) => {
    const app = createStoryApp();
    const { filePickers, createPickedFile } = app.services;
    filePickers.pickDocuments.mockResolvedValue([createPickedFile(fields)]);
    await openPicker(app);

    await pressButton('Choose a file');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Caption')).toBeNull();
  });

  it('rejects a caption over MAX_CAPTION_LENGTH', async () => {
    await openPicker(createStoryApp());
    await pressButton('Photo library');

    await typeText('Caption', 'a'.repeat(501));
    await pressButton('Add to story');

    expect(await screen.findByText('A caption can be up to 500 characters.')).toBeOnTheScreen();
  });

  it('keeps a typed caption when the user declines to discard it', async () => {
    await openPicker(createStoryApp());
    await pressButton('Photo library');
    await typeText('Caption', 'On the quay');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('On the quay');
  });

  it('asks before it discards a scan', async () => {
    await openPicker(createStoryApp());
    await pressButton('Scan a document');
    await screen.findByLabelText('Caption');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('attaches each file once when a failed save is repeated', async () => {
    const app = createStoryApp();
    const { filePickers, fileStore, createPickedFile } = app.services;
    filePickers.pickPhotos.mockResolvedValue([createPickedFile(), createPickedFile()]);
    const { importFile } = fileStore;
    jest
      .spyOn(fileStore, 'importFile')
      .mockImplementationOnce(importFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await openPicker(app);
    await pressButton('Photo library');
    await pressButton('Add 2 to story');
    await screen.findByText(/Check that this phone has free space/);
    await waitForStoredAttachments(app, [{ status: 'ready' }]);

    await pressButton('Add 2 to story');

    await waitForStoredAttachments(app, [{ status: 'ready' }, { status: 'ready' }]);
    await waitFor(async () =>
      expect(await fileStore.listEntries(`uploads/${app.user.id}`)).toEqual([]),
    );
  });

  it('stores a queued file with the extension of its contentType', async () => {
    const app = createStoryApp();
    await openPicker(app);
    await app.setOnline(false);
    await pressButton('Photo library');

    await pressButton('Add to story');

    await screen.findByRole('button', { name: /Photo, Uploading when/ });
    expect(await app.services.fileStore.listEntries('attachments')).toEqual([
      expect.stringMatching(/\.jpeg$/),
    ]);
  });

  it('uploads an attachment that was added offline after a restart', async () => {
    const app = createStoryApp();
    await openPicker(app);
    await app.setOnline(false);
    await pressButton('Photo library');
    await pressButton('Add to story');
    await screen.findByRole('button', { name: /Photo, Uploading when/ });

    await app.launch(`/story/${app.storyId}`);
    await app.setOnline(true);

    await waitForStoredAttachments(app, [{ status: 'ready' }]);
  });
});

describe('the viewer', () => {
  it('opens from a tile', async () => {
    const app = createStoryApp();
    addAttachment(app.state, app.familyId, { storyId: app.storyId, caption: 'On the quay' });
    await app.launch(`/story/${app.storyId}`);

    await pressButton('Photo, On the quay');

    expect(await screen.findByRole('img', { name: 'On the quay' })).toBeOnTheScreen();
  });

  it('opens the next attachment', async () => {
    const app = createStoryApp();
    addAttachment(app.state, app.familyId, { storyId: app.storyId, caption: 'Older' });
    await openViewer(app, { caption: 'Newer' });

    await pressButton('Next');

    expect(await screen.findByRole('img', { name: 'Older' })).toBeOnTheScreen();
  });

  it('passes the downloaded path to openPdf', async () => {
    const app = createStoryApp();
    await openViewer(app, { contentType: 'application/pdf' });
    await screen.findByRole('button', { name: 'Open PDF', busy: false });

    await pressButton('Open PDF');

    const [path] = app.services.openPdf.mock.calls[0];
    expect(await app.services.fileStore.getSize(path)).toBe(16);
  });

  it('shows an edited caption', async () => {
    await openViewer(createStoryApp(), { caption: 'On the key' });

    await pressButton('Edit caption');
    await typeText('Caption', 'On the quay');
    await pressButton('Save');

    expect(await screen.findByRole('img', { name: 'On the quay' })).toBeOnTheScreen();
  });

  it('keeps an edited caption in the form when the save fails', async () => {
    const app = createStoryApp();
    app.server.handlers.updateAttachment = () => {
      throw new ApiError('internal_error', 'Simulated failure');
    };
    await openViewer(app, {});
    await pressButton('Edit caption');
    await typeText('Caption', 'On the quay');

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('On the quay');
  });

  it('deletes the attachment after a confirmation', async () => {
    const app = createStoryApp();
    await openViewer(app, {});

    await pressButton('Delete');
    await pressButton('Delete');

    await waitForStoredAttachments(app, []);
  });

  it("offers no Delete for another member's attachment", async () => {
    await openViewer(createStoryApp({ role: 'member' }), {});

    await screen.findByRole('button', { name: 'Edit caption' });

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('explains a file that the server could not read', async () => {
    await openViewer(createStoryApp(), { status: 'failed', file: null, thumbnail: null });

    expect(await screen.findByText(/The file may be damaged/)).toBeOnTheScreen();
  });
});
