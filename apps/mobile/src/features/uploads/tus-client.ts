import { TUS_CONTENT_TYPE, TUS_VERSION, UPLOAD_PATH } from '@oftentold/contracts';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { convertHttpError, UnreachableError } from '../../infrastructure/api/api-errors';

export const IDLE_TIMEOUT_MS = 45_000;

interface UploadChunk {
  fileId: string;
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
  onProgress(sentBytes: number): void;
}

/** The server reports an offset equal to the file's size only after it has verified the checksum. */
interface TusClient {
  /** Creates the upload if the server has none, and returns the offset to continue from. */
  openUpload(file: { id: string; sizeBytes: number }): Promise<number>;
  /** Returns the server's new offset. */
  sendChunk(chunk: UploadChunk): Promise<number>;
}

function readOffset(response: AxiosResponse): number {
  const header = String(response.headers['upload-offset']);
  // A captive portal can answer 200 without the header.
  if (!/^\d+$/.test(header)) throw new UnreachableError(`Upload-Offset "${header}" is invalid`);
  return Number(header);
}

/** Each request fails after `IDLE_TIMEOUT_MS` without progress, or when `signal` aborts. */
export function createTusClient(http: AxiosInstance, signal: AbortSignal): TusClient {
  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    if (signal.aborted) abortRequest();

    try {
      return await http.request({
        ...config,
        headers: { 'Tus-Resumable': TUS_VERSION, ...config.headers },
        // A total timeout would fail every chunk on a slow connection.
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: (progress) => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
          config.onUploadProgress?.(progress);
        },
      });
    } catch (error) {
      throw axios.isAxiosError(error) ? convertHttpError(error) : error;
    } finally {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async openUpload({ id, sizeBytes }) {
      const response = await sendRequest({
        method: 'HEAD',
        url: `${UPLOAD_PATH}/${id}`,
        // A HEAD response has no error body, so the creation request reports the cause.
        validateStatus: (status) => [200, 404, 410].includes(status),
      });
      if (response.status === 200) return readOffset(response);

      await sendRequest({
        method: 'POST',
        url: UPLOAD_PATH,
        headers: {
          'Content-Type': false,
          'Upload-Length': sizeBytes,
          'Upload-Metadata': `id ${btoa(id)}`,
        },
      });
      return 0;
    },

    async sendChunk({ fileId, offset, bytes, onProgress }) {
      const response = await sendRequest({
        method: 'PATCH',
        url: `${UPLOAD_PATH}/${fileId}`,
        headers: { 'Content-Type': TUS_CONTENT_TYPE, 'Upload-Offset': offset },
        // axios sends the whole buffer behind a view, so a partial view is copied first.
        data: bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : bytes.slice().buffer,
        onUploadProgress: (progress) => onProgress(progress.loaded),
      });
      return readOffset(response);
    },
  };
}
