import type { NameCorrection } from '@oftentold/contracts';
import { type ReactElement, useState } from 'react';
import { Button, LabelledRule, Sheet, SwitchRow } from '../../../shared/components';
import { showToast } from '../../../shared/feedback';
import { getStoryTitle } from '../story-labels';
import { useNameCorrectionMutation } from './transcript-queries';
import { t } from './transcript-text';

interface NameCorrectionSheetProps {
  correction: NameCorrection;
  onClose(): void;
}

export function NameCorrectionSheet({
  correction: { personId, heardAs, correctName, otherStories },
  onClose,
}: NameCorrectionSheetProps): ReactElement {
  const correctionMutation = useNameCorrectionMutation();
  const [shouldSaveAlias, setShouldSaveAlias] = useState(true);
  const [storyIds, setStoryIds] = useState(otherStories.map((story) => story.id));

  function setStorySelected(storyId: string, isSelected: boolean): void {
    setStoryIds(isSelected ? [...storyIds, storyId] : storyIds.filter((id) => id !== storyId));
  }

  function applyCorrection(): void {
    correctionMutation.mutate(
      { personId, heardAs, correctName, shouldSaveAlias, storyIds },
      {
        onSuccess({ correctedStoryCount }) {
          showToast({ message: t('names.applied', { count: correctedStoryCount }) });
          onClose();
        },
      },
    );
  }

  return (
    <Sheet isOpen title={t('names.title', { heardAs, correctName })} onClose={onClose}>
      <SwitchRow
        label={t('names.saveAlias')}
        description={t('names.saveAliasHint', { heardAs, correctName })}
        value={shouldSaveAlias}
        onChange={setShouldSaveAlias}
      />
      {otherStories.length > 0 && <LabelledRule label={t('names.otherStories')} />}
      {otherStories.map(({ id, title, excerpt }) => (
        <SwitchRow
          key={id}
          label={getStoryTitle({ title, status: 'ready' })}
          description={excerpt}
          value={storyIds.includes(id)}
          onChange={(isSelected) => setStorySelected(id, isSelected)}
        />
      ))}
      <Button
        label={t('names.apply')}
        isBusy={correctionMutation.isPending}
        isDisabled={!shouldSaveAlias && storyIds.length === 0}
        onPress={applyCorrection}
      />
      <Button label={t('names.skip')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
