import { lstat, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Logger } from './logger';

/** Specific enough that the cleanup never matches an operator's directory, such as `oftentold-backup`. */
const NAME_PREFIX = 'oftentold-temporary-';
/** `mkdtemp` appends six characters. */
const NAME_PATTERN = new RegExp(`^${NAME_PREFIX}[A-Za-z0-9]{6}$`);

const HEARTBEAT_INTERVAL_MS = 60_000;
const CLEANUP_INTERVAL_MS = 5 * 60_000;
/** A process id cannot identify the owner, because containers that share a directory reuse ids. */
const HEARTBEAT_TIMEOUT_MS = 15 * 60_000;

/**
 * Calls `use` with a new empty directory, and removes the directory afterwards. Meanwhile its
 * modification time is renewed, which tells other processes that it is in use.
 */
export async function withTemporaryDirectory<Result>(
  use: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), NAME_PREFIX));
  const heartbeatTimer = setInterval(() => {
    const now = new Date();
    // If the directory cannot be written, `use` fails with the same cause.
    utimes(directory, now, now).catch(() => undefined);
  }, HEARTBEAT_INTERVAL_MS).unref();
  try {
    return await use(directory);
  } finally {
    clearInterval(heartbeatTimer);
    await rm(directory, { recursive: true, force: true });
  }
}

async function removeIfOrphaned(directory: string): Promise<void> {
  const { mtimeMs } = await lstat(directory);
  if (Date.now() - mtimeMs < HEARTBEAT_TIMEOUT_MS) return;
  await rm(directory, { recursive: true, force: true });
}

/** Removes the directories that a killed process left. It logs errors and never rejects. */
export async function removeOrphanedDirectories(logger: Logger): Promise<void> {
  function logError(error: NodeJS.ErrnoException): void {
    // Its owner can remove a directory at any time.
    if (error.code !== 'ENOENT') logger.warn({ err: error }, 'Temporary directory cleanup failed');
  }
  const names = (await readdir(tmpdir()).catch(logError)) ?? [];
  for (const name of names.filter((name) => NAME_PATTERN.test(name))) {
    await removeIfOrphaned(path.join(tmpdir(), name)).catch(logError);
  }
}

/** A timer in each process, because a queued job would clean only the host that takes it. */
export function startTemporaryDirectoryCleanup(logger: Logger): void {
  void removeOrphanedDirectories(logger);
  setInterval(() => void removeOrphanedDirectories(logger), CLEANUP_INTERVAL_MS).unref();
}
