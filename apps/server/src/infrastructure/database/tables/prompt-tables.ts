import type { LifeStage, PromptKind, PromptState } from '@oftentold/contracts';
import type { Generated } from 'kysely';

export interface PromptTables {
  prompts: {
    id: Generated<string>;
    familyId: string | null;
    kind: PromptKind;
    state: Generated<PromptState>;
    text: string;
    lifeStage: LifeStage | null;
    decade: number | null;
    targetPersonId: string | null;
    isRemembrance: Generated<boolean>;
    sourceStoryId: string | null;
    askedByUserId: string | null;
    recordingRequestedByUserId: string | null;
    createdAt: Generated<Date>;
  };
  promptDismissals: { userId: string; promptId: string };
}
