import type {
  Entitlement,
  MembershipRole,
  Person,
  Relation,
  Story,
  User,
} from '@oftentold/contracts';

export type InFamily<Entity> = Entity & { familyId: string };

export type StoredStory = InFamily<Story> & { deletedAt: string | null };

export interface StoredMediaFile {
  id: string;
  familyId: string;
  uploadedBy: string | null;
  contentType: string;
  sizeBytes: number;
  /** The bytes received so far. The file is complete when their length equals `sizeBytes`. */
  bytes: Uint8Array;
}

/** The data that several features share. A feature keeps its own data in a `defineStateSlice`. */
export function createServerState() {
  return {
    /** The server's clock. A test replaces it to move time. */
    getNow: () => new Date(),
    users: [] as User[],
    userIdsByToken: new Map<string, string>(),
    /** The last code that was mailed to each address. */
    sentSignInCodes: new Map<string, string>(),
    families: [] as { id: string; name: string; ownerUserId: string }[],
    memberships: [] as { familyId: string; userId: string; role: MembershipRole }[],
    entitlementsByUserId: new Map<string, Entitlement>(),
    persons: [] as InFamily<Person>[],
    relations: [] as InFamily<Relation>[],
    stories: [] as StoredStory[],
    mediaFiles: [] as StoredMediaFile[],
  };
}

export type ServerState = ReturnType<typeof createServerState>;

/** Returns a function that gets one feature's data of a server, and creates it on first use. */
export function defineStateSlice<Slice>(createSlice: () => Slice): (state: ServerState) => Slice {
  const slices = new WeakMap<ServerState, Slice>();
  return (state) => {
    const slice = slices.get(state) ?? createSlice();
    slices.set(state, slice);
    return slice;
  };
}
