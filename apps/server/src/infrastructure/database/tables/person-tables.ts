import type { Gender, RelationKind } from '@oftentold/contracts';
import type { Generated } from 'kysely';

export interface PersonTables {
  persons: {
    id: Generated<string>;
    familyId: string;
    displayName: string;
    aliases: Generated<string[]>;
    birthYear: number | null;
    deathYear: number | null;
    gender: Gender | null;
    isDeceased: Generated<boolean>;
    soundsLike: string | null;
    language: string | null;
    linkedUserId: string | null;
    createdBy: string | null;
    version: Generated<number>;
    createdAt: Generated<Date>;
  };
  relations: {
    id: Generated<string>;
    familyId: string;
    fromPersonId: string;
    toPersonId: string;
    kind: RelationKind;
    isFormer: Generated<boolean>;
  };
  personClaims: { familyId: string; userId: string; personId: string };
}
