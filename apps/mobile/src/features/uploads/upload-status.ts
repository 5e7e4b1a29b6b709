import { ApiError, type ErrorCode } from '@oftentold/contracts';
import { isTransientError } from '../../infrastructure/api/api-errors';
import type { UploadManifest } from './upload-manifest';

const UPLOAD_FAILURES = [
  'retry_scheduled',
  'quota_exceeded',
  'video_plan_required',
  'teller_not_found',
  'cancelled',
  'access_lost',
  'file_missing',
  'refused',
] as const;

/** The last attempt failed. The files stay on the phone in each of these states. */
export type UploadFailure = (typeof UPLOAD_FAILURES)[number];

export type UploadStatus =
  'queued' | 'offline' | 'wifi_required' | 'hashing' | 'uploading' | UploadFailure;

export interface Upload extends UploadManifest {
  uploadStatus: UploadStatus;
  /** The share of bytes that have been sent, from 0 to 100. */
  progressPercent: number;
}

export class UploadFileMissingError extends Error {
  constructor(path: string) {
    super(`Upload file ${path} is missing or differs from its declared sizeBytes`);
    this.name = 'UploadFileMissingError';
  }
}

const FAILURES_BY_ERROR_CODE: Partial<Record<ErrorCode, UploadFailure>> = {
  quota_exceeded: 'quota_exceeded',
  plan_required: 'quota_exceeded',
  video_plan_required: 'video_plan_required',
  teller_not_found: 'teller_not_found',
  upload_cancelled: 'cancelled',
  not_found: 'access_lost',
  checksum_mismatch: 'retry_scheduled',
  upload_offset_mismatch: 'retry_scheduled',
  rate_limited: 'retry_scheduled',
};

export function classifyUploadError(error: unknown): UploadFailure {
  if (error instanceof UploadFileMissingError) return 'file_missing';
  if (!(error instanceof ApiError) || isTransientError(error)) return 'retry_scheduled';
  return FAILURES_BY_ERROR_CODE[error.code] ?? 'refused';
}

export function isUploadFailure(status: UploadStatus): status is UploadFailure {
  return UPLOAD_FAILURES.some((failure) => failure === status);
}
