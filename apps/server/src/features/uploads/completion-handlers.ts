import type { Database } from '../../infrastructure/database/database';
import { startAttachmentProcessing } from '../attachments/attachment-processing';
import { startProcessingIfComplete } from '../recordings/recording-service';
import type { UploadedFile } from './upload-repository';

/** Runs in the transaction that marks `file` as completed. */
export async function handleCompletedFile(
  transaction: Database,
  file: UploadedFile,
): Promise<void> {
  if (file.recordingId) await startProcessingIfComplete(transaction, file.recordingId);
  if (file.attachmentId) await startAttachmentProcessing(transaction, file.attachmentId);
}
