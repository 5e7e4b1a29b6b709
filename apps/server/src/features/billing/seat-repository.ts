import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type Seat = Selectable<Tables['seats']>;

export async function getOwnerUserId(database: Database, familyId: string): Promise<string> {
  const family = await database
    .selectFrom('families')
    .select('ownerUserId')
    .where('id', '=', familyId)
    .executeTakeFirstOrThrow();
  return family.ownerUserId;
}

export function listSeats(database: Database, purchaserUserId: string): Promise<Seat[]> {
  return database
    .selectFrom('seats')
    .selectAll()
    .where('purchaserUserId', '=', purchaserUserId)
    .orderBy('seatIndex')
    .execute();
}

/** A holder whose seat is beyond the seat count of a downgraded plan moves to the new index. */
export async function saveSeat(database: Database, seat: Seat): Promise<void> {
  await database
    .insertInto('seats')
    .values(seat)
    .onConflict((conflict) => conflict.columns(['purchaserUserId', 'userId']).doUpdateSet(seat))
    .execute();
}

export async function deleteSeat(
  database: Database,
  purchaserUserId: string,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('seats')
    .where('purchaserUserId', '=', purchaserUserId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteFamilySeats(database: Database, familyId: string): Promise<void> {
  await database.deleteFrom('seats').where('familyId', '=', familyId).execute();
}
