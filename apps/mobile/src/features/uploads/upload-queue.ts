import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../infrastructure/api/api-client';
import type { FileStore } from '../../infrastructure/platform/core-services';
import type { ManifestStore } from '../../infrastructure/storage/manifest-store';
import {
  createUploadManifest,
  createUploadManifestStore,
  getTotalSizeBytes,
  type UploadInput,
  type UploadManifest,
} from './upload-manifest';
import { classifyUploadError, type Upload, type UploadFailure } from './upload-status';
import { transferUpload } from './upload-transfer';

const MAX_CONCURRENT_UPLOADS = 2;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export type ConnectionState = 'allowed' | 'offline' | 'wifi_required';

interface UploadQueueDependencies {
  userId: string;
  api: ApiClient;
  fileStore: FileStore;
  /** Called after the server has registered an upload, and again after it has verified it. */
  onServerChange(manifest: UploadManifest): Promise<void>;
}

interface QueueEntry {
  manifest: UploadManifest;
  progressPercent: number;
  failure: UploadFailure | null;
  failureCount: number;
  attempt?: { controller: AbortController; completion: Promise<void> };
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** One user's durable uploads. Nothing is sent until `setConnectionState('allowed')`. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[]; isLoaded: boolean }>(() => ({
    uploads: [],
    isLoaded: false,
  }));

  private readonly entries = new Map<string, QueueEntry>();
  private readonly manifestStore: ManifestStore<UploadManifest>;
  private connectionState: ConnectionState = 'offline';

  constructor(private readonly dependencies: UploadQueueDependencies) {
    this.manifestStore = createUploadManifestStore(dependencies.fileStore, dependencies.userId);
  }

  /** Rebuilds the queue from the manifests on disk. */
  async loadUploads(): Promise<void> {
    for (const manifest of await this.manifestStore.listManifests()) this.addEntry(manifest);
    this.store.setState({ isLoaded: true });
    this.scheduleAttempts();
  }

  /** Resolves once the upload is on disk. From then on the queue owns its files. */
  async enqueueUpload(input: UploadInput): Promise<void> {
    if (this.entries.has(input.id)) return;
    const manifest = createUploadManifest(input);
    await this.manifestStore.writeManifest(manifest);
    this.addEntry(manifest);
    this.scheduleAttempts();
  }

  setConnectionState(connectionState: ConnectionState): void {
    this.connectionState = connectionState;
    if (connectionState === 'allowed') return this.retryUploads();
    for (const entry of this.entries.values()) {
      entry.attempt?.controller.abort();
      if (entry.failure === 'retry_scheduled') this.clearFailure(entry);
    }
    this.publishUploads();
  }

  retryUploads(): void {
    for (const entry of this.entries.values()) this.clearFailure(entry);
    this.scheduleAttempts();
  }

  retryUpload(id: string): void {
    const entry = this.entries.get(id);
    if (entry) this.clearFailure(entry);
    this.scheduleAttempts();
  }

  /** Gives a recording that was refused with `teller_not_found` another teller. */
  async changeTeller(id: string, tellerPersonId: string): Promise<void> {
    const entry = this.entries.get(id);
    if (entry?.manifest.target.kind !== 'recording') return;
    const target = { ...entry.manifest.target, tellerPersonId };
    await this.saveManifest(entry, { ...entry.manifest, target });
    this.retryUpload(id);
  }

  /** Stops the upload and deletes its files. Only a user's confirmed action may call this. */
  async removeUpload(id: string): Promise<void> {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    clearTimeout(entry.retryTimer);
    entry.attempt?.controller.abort();
    await entry.attempt?.completion;
    await this.deleteLocalCopy(entry.manifest);
    this.scheduleAttempts();
  }

  private addEntry(manifest: UploadManifest): void {
    if (this.entries.has(manifest.id)) return;
    this.entries.set(manifest.id, { manifest, progressPercent: 0, failure: null, failureCount: 0 });
  }

  private clearFailure(entry: QueueEntry): void {
    clearTimeout(entry.retryTimer);
    entry.failure = null;
  }

  /** Starts the smallest uploads first, so that a long video does not delay a voice story. */
  private scheduleAttempts(): void {
    if (this.connectionState === 'allowed') {
      const entries = [...this.entries.values()];
      const activeCount = entries.filter((entry) => entry.attempt).length;
      const startableEntries = entries
        .filter((entry) => !entry.attempt && !entry.failure)
        .sort((a, b) => getTotalSizeBytes(a.manifest) - getTotalSizeBytes(b.manifest))
        .slice(0, MAX_CONCURRENT_UPLOADS - activeCount);
      for (const entry of startableEntries) {
        const controller = new AbortController();
        entry.attempt = { controller, completion: this.runAttempt(entry, controller.signal) };
      }
    }
    this.publishUploads();
  }

  private async runAttempt(entry: QueueEntry, signal: AbortSignal): Promise<void> {
    try {
      await transferUpload(entry.manifest, {
        api: this.dependencies.api,
        fileStore: this.dependencies.fileStore,
        signal,
        saveManifest: (manifest) => this.saveManifest(entry, manifest),
        onProgress: (progressPercent) => this.updateProgress(entry, progressPercent),
      });
      await this.deleteLocalCopy(entry.manifest);
      await this.dependencies.onServerChange(entry.manifest);
      this.entries.delete(entry.manifest.id);
    } catch (error) {
      if (!signal.aborted) this.recordFailure(entry, classifyUploadError(error));
    }
    entry.attempt = undefined;
    this.scheduleAttempts();
  }

  private updateProgress(entry: QueueEntry, progressPercent: number): void {
    if (progressPercent === entry.progressPercent) return;
    entry.progressPercent = progressPercent;
    this.publishUploads();
  }

  private recordFailure(entry: QueueEntry, failure: UploadFailure): void {
    entry.failure = failure;
    if (failure !== 'retry_scheduled') return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** entry.failureCount);
    entry.failureCount += 1;
    entry.retryTimer = setTimeout(() => this.retryUpload(entry.manifest.id), delayMs);
  }

  private async saveManifest(entry: QueueEntry, manifest: UploadManifest): Promise<void> {
    const isNewlyRegistered = manifest.isRegistered && !entry.manifest.isRegistered;
    entry.manifest = manifest;
    this.publishUploads();
    if (isNewlyRegistered) void this.dependencies.onServerChange(manifest);
    try {
      await this.manifestStore.writeManifest(manifest);
    } catch {
      // The previous manifest leads to the same upload, and finishing is what frees a full disk.
    }
  }

  /** The manifest goes last, so a crash in between leaves no file that nothing refers to. */
  private async deleteLocalCopy(manifest: UploadManifest): Promise<void> {
    for (const file of manifest.files) await this.dependencies.fileStore.removePath(file.path);
    await this.manifestStore.removeManifest(manifest.id);
  }

  private getUploadStatus({ manifest, failure, attempt }: QueueEntry): Upload['uploadStatus'] {
    if (failure) return failure;
    if (this.connectionState !== 'allowed') return this.connectionState;
    if (!attempt) return 'queued';
    return manifest.files.some((file) => file.sha256 === null) ? 'hashing' : 'uploading';
  }

  private publishUploads(): void {
    const uploads = [...this.entries.values()]
      .map((entry) => ({
        ...entry.manifest,
        uploadStatus: this.getUploadStatus(entry),
        progressPercent: entry.progressPercent,
      }))
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    this.store.setState({ uploads });
  }
}
