import { useEffect, useEffectEvent, useRef } from 'react';
import { useQueuedAttachments } from '../../attachments/attachment-queries';

/** Calls `onAdded` when the number of queued attachments of `storyId` increases. */
export function useAttachmentAddedEffect(storyId: string, onAdded: () => void): void {
  const queuedCount = useQueuedAttachments(storyId).length;
  const previousCountRef = useRef(queuedCount);
  const handleAdded = useEffectEvent(onAdded);

  useEffect(() => {
    if (queuedCount > previousCountRef.current) handleAdded();
    previousCountRef.current = queuedCount;
  }, [queuedCount]);
}
