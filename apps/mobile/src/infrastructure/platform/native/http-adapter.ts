import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { randomUUID } from 'expo-crypto';
import { File, Paths, type UploadResult } from 'expo-file-system';

/** Returns false when the disk has no space for `body`. */
function tryWriteBody(bodyFile: File, body: ArrayBuffer): boolean {
  try {
    bodyFile.create();
    bodyFile.write(new Uint8Array(body));
    return true;
  } catch {
    // An upload is what frees a full disk, so the caller sends the body from memory.
    return false;
  }
}

function uploadBodyFile(bodyFile: File, config: InternalAxiosRequestConfig): Promise<UploadResult> {
  return bodyFile.upload(axios.getUri(config), {
    httpMethod: 'PATCH',
    headers: config.headers.toJSON(true),
    // A background session on iOS waits for a connection instead of failing.
    sessionType: 'foreground',
    signal: config.signal as AbortSignal | undefined,
    onProgress: ({ bytesSent: loaded, totalBytes: total }) =>
      config.onUploadProgress?.({ loaded, total, bytes: 0, lengthComputable: true }),
  });
}

async function sendPatchRequest(
  bodyFile: File,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const result = await uploadBodyFile(bodyFile, config).catch((error: Error) => {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
  });
  const { status, body: data } = result;
  // iOS keeps the case of header names.
  const headers = Object.fromEntries(
    Object.entries(result.headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const response = { status, statusText: '', headers, data, config };
  if (config.validateStatus?.(status) ?? true) return response;
  const message = `PATCH ${config.url} failed with status ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/**
 * Sends the binary body of a PATCH request through expo-file-system, and every other request through
 * `xhrAdapter`. React Native's XMLHttpRequest encodes a binary body as base64 on the JavaScript
 * thread, and expo/fetch reports no upload progress.
 */
export function createNativeHttpAdapter(xhrAdapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const body: unknown = config.data;
    if (config.method !== 'patch' || !(body instanceof ArrayBuffer)) return xhrAdapter(config);

    const bodyFile = new File(Paths.cache, randomUUID());
    try {
      const isWritten = tryWriteBody(bodyFile, body);
      return await (isWritten ? sendPatchRequest(bodyFile, config) : xhrAdapter(config));
    } finally {
      if (bodyFile.exists) bodyFile.delete();
    }
  };
}
