import { router } from 'expo-router';
import { useFamily } from '../../infrastructure/session/family-context';
import { useEntitlementQuery } from '../billing/billing-queries';

export interface AnswerRequest {
  /** Null for a gap question that has no stored prompt. */
  promptId: string | null;
  text: string;
  targetPersonId: string | null;
  isRemembrance: boolean;
}

/** Returns a function that opens Record with the question and teller, or Plan for a free reader. */
export function useAnswerPrompt(): (request: AnswerRequest) => void {
  const { personId: ownPersonId } = useFamily();
  const isFreeReader = useEntitlementQuery().data?.plan === 'none';

  return ({ promptId, text, targetPersonId, isRemembrance }) => {
    const tellerPersonId = isRemembrance ? ownPersonId : targetPersonId;
    const promptParams = { ...(promptId && { promptId }), promptText: text };

    if (isFreeReader) {
      // Plan offers "Ask someone to record me", which fits only a question that this user can answer.
      const isOwnQuestion = tellerPersonId === null || tellerPersonId === ownPersonId;
      router.push({ pathname: '/plan', params: isOwnQuestion ? promptParams : {} });
      return;
    }
    const href = {
      pathname: '/record',
      params: { ...(tellerPersonId && { tellerPersonId }), ...promptParams },
    };
    if (router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  };
}
