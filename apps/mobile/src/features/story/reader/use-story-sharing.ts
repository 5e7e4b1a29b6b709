import { routes, type Story } from '@oftentold/contracts';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../infrastructure/api/api-context';
import { useServices } from '../../../infrastructure/platform/services-context';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { useUser } from '../../../infrastructure/session/session-context';
import { getUserCacheDirectory } from '../../../infrastructure/storage/query-cache-storage';
import { showToast } from '../../../shared/feedback';
import { usePerson } from '../../people/person-queries';
import { getFileExtension } from '../media-downloads';
import { getStoryTitle } from '../story-labels';
import { showStoryErrorToast } from '../story-mutations';
import { t } from '../story-text';
import { createFileName, formatStoryAsText } from './story-export';

const CLIP_TIMEOUT_MS = 120_000;

interface StorySharing {
  shareText(): void;
  shareMedia(): void;
  isPreparingMedia: boolean;
}

export function useStorySharing(story: Story): StorySharing {
  const { callRoute, resolveMediaUrl } = useApi();
  const { fileStore, sharing } = useServices();
  const familyId = useFamilyId();
  const teller = usePerson(story.tellerPersonId);
  const outputDirectory = `${getUserCacheDirectory(useUser().id)}/shared`;

  const mediaMutation = useMutation({
    async mutationFn() {
      showToast({ message: t('preparingShare') });
      const clip = await callRoute(
        routes.createStoryClip,
        { params: { familyId, storyId: story.id } },
        { timeoutMs: CLIP_TIMEOUT_MS },
      );
      // The receiving app can read the file after the share sheet closes, so it is removed next time.
      await fileStore.removePath(outputDirectory);
      const fileName = createFileName(getStoryTitle(story), getFileExtension(clip));
      const path = `${outputDirectory}/${fileName}`;
      await fileStore.downloadFile(resolveMediaUrl(clip.url), path);
      await sharing.shareFile(path, clip.contentType);
    },
    onError: showStoryErrorToast,
  });

  return {
    shareText: () => sharing.shareText(formatStoryAsText(story, teller)).catch(showStoryErrorToast),
    shareMedia: () => mediaMutation.mutate(),
    isPreparingMedia: mediaMutation.isPending,
  };
}
