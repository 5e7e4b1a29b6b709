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
  signInStates: {
    email: string;
    codeHash: string | null;
    codeExpiresAt: Date | null;
    consecutiveFailureCount: Generated<number>;
    recentFailureTimes: Generated<Date[]>;
    lockedUntil: Date | null;
    updatedAt: Date;
  };
  rateLimitWindows: { key: string; requestCount: number; endsAt: Date };
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    signatureCount: number;
    deviceName: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  passkeyChallenges: {
    id: Generated<string>;
    challenge: string;
    userId: string | null;
    expiresAt: Date;
  };
  invites: {
    id: Generated<string>;
    code: string;
    familyId: string;
    personId: string | null;
    createdBy: string | null;
    createdAt: Generated<Date>;
    expiresAt: Date;
    usedAt: Date | null;
    usedBy: string | null;
  };
}
