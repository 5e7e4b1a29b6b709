import type { PlanId } from '@oftentold/contracts';
import type { ApiClient } from '../../src/infrastructure/api/api-client';

export interface ContractUser extends ApiClient {
  userId: string;
  email: string;
}

export interface ContractFamily {
  familyId: string;
  owner: ContractUser;
}

export interface PersonSeed {
  displayName?: string;
  birthYear?: number;
  deathYear?: number;
  linkedUserId?: string;
}

export interface StorySeed {
  tellerPersonId: string;
  title?: string;
  yearStart?: number;
  sentenceTexts?: string[];
  placeName?: 'Lisbon' | 'Porto';
  mentionedPersonIds?: string[];
}

/** What a contract test can do to either server without a route. Every client is the app's own. */
export interface ContractServer {
  anonymous: ApiClient;
  createClient(token: string): ApiClient;
  createUser(options?: { plan?: PlanId }): Promise<ContractUser>;
  createFamily(options?: { plan?: PlanId }): Promise<ContractFamily>;
  addMember(family: ContractFamily, options?: { plan?: PlanId }): Promise<ContractUser>;
  /** Returns the person's id. */
  addPerson(family: ContractFamily, seed?: PersonSeed): Promise<string>;
  /** Adds a ready story and returns its id. */
  addStory(family: ContractFamily, seed: StorySeed): Promise<string>;
  /** Returns the code in the last message to `email`. */
  getSignInCode(email: string): string;
  advanceClock(durationMs: number): void;
  /** Finishes the background work that earlier requests started. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}
