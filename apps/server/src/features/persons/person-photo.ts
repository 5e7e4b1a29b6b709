import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { openImage } from '../../infrastructure/images/display-image';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { insertMediaFile } from '../media/media-repository';
import { writeMediaObject, type WrittenMediaObject } from '../media/media-service';
import { deletePersonPhoto } from './person-repository';

const PHOTO_SIZE_PX = 512;

export type WrittenPhoto = WrittenMediaObject & { contentType: string };

/** Stores only the display copy. Call it before the transaction, because decoding is slow. */
export async function writePersonPhoto(
  dependencies: ServerDependencies,
  photoBase64: string,
): Promise<WrittenPhoto> {
  const image = await openImage(Buffer.from(photoBase64, 'base64'));
  const { bytes, contentType } = await image.render({ maxSizePx: PHOTO_SIZE_PX, isSquare: true });
  return { ...(await writeMediaObject(dependencies, bytes)), contentType };
}

export async function replacePersonPhoto(
  transaction: Database,
  { familyId, userId }: MemberActor,
  personId: string,
  photo: WrittenPhoto | null,
): Promise<void> {
  await deletePersonPhoto(transaction, personId);
  if (!photo) return;
  await insertMediaFile(transaction, {
    ...photo,
    familyId,
    personId,
    role: 'person_photo',
    uploadedBy: userId,
  });
}
