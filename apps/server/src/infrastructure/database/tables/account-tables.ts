import type { MembershipRole } from '@oftentold/contracts';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authId: Generated<string>;
    email: string;
    displayName: string;
    createdAt: Generated<Date>;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Generated<Date>; expiresAt: Date };
  families: {
    id: Generated<string>;
    name: string;
    ownerUserId: string;
    createdAt: Generated<Date>;
  };
  memberships: {
    id: Generated<string>;
    familyId: string;
    userId: string;
    role: MembershipRole;
    joinedAt: Generated<Date>;
  };
}
