import {
  type FamilyDeletionPreview,
  type StoryDisposition,
  storyDispositionSchema,
} from '@oftentold/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionActions } from '../../infrastructure/session/session-context';
import {
  Avatar,
  Banner,
  Button,
  FieldMessage,
  HeroCard,
  ListGroup,
  ListRow,
  Text,
} from '../../shared/components';
import { t } from './account-text';
import type { StoryCounts } from './deletion-rules';

function formatStoryCounts(storyCounts: StoryCounts): string {
  return storyCounts
    .map(({ storyCount, tellerName }) =>
      t('deletion.storyCount', { count: storyCount, tellerName }),
    )
    .join('\n');
}

export function SoleMemberSection({ family }: { family: FamilyDeletionPreview }): ReactElement {
  const { setActiveFamilyId } = useSessionActions();

  async function openExport(): Promise<void> {
    await setActiveFamilyId(family.familyId);
    router.push('/export');
  }

  return (
    <HeroCard>
      <Text role="heading" variant="section">
        {t('deletion.soleMemberTitle', { familyName: family.familyName })}
      </Text>
      <Text variant="secondary">{t('deletion.soleMemberMessage')}</Text>
      {family.storyCounts.length > 0 && (
        <Banner tone="error" icon="book" message={formatStoryCounts(family.storyCounts)} />
      )}
      <Button
        variant="secondary"
        icon="download"
        label={t('deletion.exportFirst')}
        onPress={() => void openExport()}
      />
    </HeroCard>
  );
}

interface SuccessorSectionProps {
  family: FamilyDeletionPreview;
  successorId: string | undefined;
  isErrorShown: boolean;
  onSelect: (userId: string) => void;
}

export function SuccessorSection({
  family,
  successorId,
  isErrorShown,
  onSelect,
}: SuccessorSectionProps): ReactElement {
  const hasSuccessor = family.successorCandidates.some(({ userId }) => userId === successorId);
  return (
    <>
      <ListGroup title={t('deletion.successorTitle', { familyName: family.familyName })}>
        {family.successorCandidates.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            isRadio
            leading={<Avatar id={userId} name={displayName} size={40} />}
            title={displayName}
            isSelected={userId === successorId}
            onPress={() => onSelect(userId)}
          />
        ))}
      </ListGroup>
      {isErrorShown && !hasSuccessor && <FieldMessage error={t('deletion.successorError')} />}
    </>
  );
}

interface DispositionSectionProps {
  storyCounts: StoryCounts;
  storyDisposition: StoryDisposition;
  onSelect: (storyDisposition: StoryDisposition) => void;
}

export function DispositionSection({
  storyCounts,
  storyDisposition,
  onSelect,
}: DispositionSectionProps): ReactElement {
  const isDeleting = storyDisposition === 'delete';
  return (
    <>
      <ListGroup title={t('deletion.storiesTitle')}>
        {storyDispositionSchema.options.map((option) => (
          <ListRow
            key={option}
            isRadio
            title={t(`deletion.${option}`)}
            subtitle={t(`deletion.${option}Detail`)}
            isSelected={option === storyDisposition}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListGroup>
      <Banner
        tone={isDeleting ? 'error' : 'info'}
        icon="book"
        title={t(isDeleting ? 'deletion.lossTitle' : 'deletion.keptTitle')}
        message={formatStoryCounts(storyCounts)}
      />
    </>
  );
}
