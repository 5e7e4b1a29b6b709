import { once } from 'node:events';
import { routes } from '@oftentold/contracts';
import { beforeEach, expect, it, vi } from 'vitest';
import { createFamily, type TestFamily } from '../../../test/account-fixtures';
import { listOwnExports } from '../../../test/export-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import { purgeExpiredExportsJob } from './export-jobs';
import { MAX_EXPORT_ATTEMPTS, processExport } from './export-processing';
import type { ExportWriter } from './export-writer';

const DAY_MS = 24 * 60 * 60 * 1000;
const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();
let family: TestFamily;
let exportId: string;

beforeEach(async () => {
  await server.database.deleteFrom('exports').execute();
  family = await createFamily(server);
  const params = { familyId: family.familyId };
  exportId = (await family.owner.callRoute(routes.createArchiveExport, { params })).id;
});

const writeContent: ExportWriter = async () => Buffer.from('content');

const waitUntilAborted: ExportWriter = async (_dependencies, { signal, reportProgress }) => {
  reportProgress(0.4);
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
};

function runWriter(writer: ExportWriter, shutdownSignal = new AbortController().signal) {
  return processExport(server.dependencies, {
    exportId,
    shutdownSignal,
    selectWriter: () => writer,
  });
}

async function getExport() {
  return (await listOwnExports(family))[0]!;
}

function deleteExport() {
  const params = { familyId: family.familyId, exportId };
  return family.owner.callRoute(routes.deleteExport, { params });
}

async function purgeAfterDays(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await enqueueJob(server.database, purgeExpiredExportsJob, {});
  await server.runJobs();
}

it('serves the written content through a signed URL', async () => {
  await runWriter(writeContent);

  const response = await fetch(server.baseUrl + (await getExport()).file!.url);

  expect(await response.text()).toBe('content');
});

it('stores the reported progress', async () => {
  const processing = runWriter(waitUntilAborted);

  await vi.waitFor(async () => expect((await getExport()).progressPercent).toBe(40), WAIT_OPTIONS);

  await deleteExport();
  await processing;
});

it('aborts the writer when the export is deleted', async () => {
  const writer = vi.fn(waitUntilAborted);
  const processing = runWriter(writer);
  await vi.waitFor(() => expect(writer).toHaveBeenCalled(), WAIT_OPTIONS);

  await deleteExport();
  await processing;

  expect(writer.mock.calls[0]![1].signal.aborted).toBe(true);
});

it('fails the export when its stream breaks', async () => {
  async function* generateBrokenContent() {
    yield Buffer.from('start');
    throw new Error('Object is missing');
  }

  await runWriter(async () => generateBrokenContent());

  expect(await getExport()).toMatchObject({ status: 'failed', file: null });
});

it('finishes on the next attempt after the worker stops', async () => {
  await expect(runWriter(waitUntilAborted, AbortSignal.abort())).rejects.toThrow('aborted');

  await runWriter(writeContent);

  expect((await getExport()).status).toBe('ready');
});

it('fails the export after MAX_EXPORT_ATTEMPTS attempts without a result', async () => {
  await server.database.updateTable('exports').set({ attemptCount: MAX_EXPORT_ATTEMPTS }).execute();

  await runWriter(writeContent);

  expect((await getExport()).status).toBe('failed');
});

it('keeps the file for 7 days from its completion', async () => {
  server.clock.advance(2 * DAY_MS);
  await runWriter(writeContent);

  await purgeAfterDays(6);

  expect((await getExport()).status).toBe('ready');
});

it('deletes the stored object after 7 days', async () => {
  await runWriter(writeContent);
  const { file } = await getExport();

  await purgeAfterDays(7);

  expect(await server.dependencies.storage.getObjectSize(file!.id)).toBeNull();
});

it('accepts one of several simultaneous requests as the export', async () => {
  const params = { familyId: family.familyId };

  await Promise.all(
    [1, 2, 3].map(() => family.owner.callRoute(routes.createArchiveExport, { params })),
  );

  expect(await listOwnExports(family)).toHaveLength(1);
});
