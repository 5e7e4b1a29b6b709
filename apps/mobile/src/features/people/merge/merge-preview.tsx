import type { MergeErrorCode, Person, PersonMergePlan } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, HeroCard, ListGroup, Text } from '../../../shared/components';
import { formText } from '../form/person-form-text';
import { PersonRow } from '../person-row';
import { mergeText } from './merge-text';

interface MergePreviewProps {
  target: Person;
  duplicate: Person;
  plan: PersonMergePlan;
  personsById: Map<string, Person>;
}

function getPlanErrorMessage(code: MergeErrorCode): string {
  const hasOwnMessage = code === 'relation_cycle' || code === 'person_already_linked';
  return mergeText(hasOwnMessage ? `errors.${code}` : 'errors.years');
}

function listDroppedValueMessages(
  merged: Person,
  { birthYear, deathYear, photo }: Person,
): string[] {
  const droppedValueMessages: string[] = [];
  if (birthYear !== null && birthYear !== merged.birthYear)
    droppedValueMessages.push(mergeText('droppedBirthYear', { year: birthYear }));
  if (deathYear !== null && deathYear !== merged.deathYear)
    droppedValueMessages.push(mergeText('droppedDeathYear', { year: deathYear }));
  if (photo && photo.id !== merged.photo?.id) droppedValueMessages.push(mergeText('droppedPhoto'));
  return droppedValueMessages;
}

export function MergePreview({
  target,
  duplicate,
  plan,
  personsById,
}: MergePreviewProps): ReactElement {
  if (plan.errorCode) {
    return (
      <Banner
        tone="error"
        title={mergeText('errors.title')}
        message={getPlanErrorMessage(plan.errorCode)}
      />
    );
  }

  const merged: Person = {
    ...target,
    ...plan.fields,
    photo: target.photo ?? duplicate.photo,
    storyCount: target.storyCount + duplicate.storyCount,
  };
  const droppedValueMessages = listDroppedValueMessages(merged, duplicate);

  return (
    <View style={styles.preview}>
      <HeroCard style={styles.result}>
        <Text variant="eyebrow">{mergeText('result')}</Text>
        <PersonRow person={merged} />
        {merged.aliases.length > 0 && (
          <Text variant="secondary">
            {mergeText('aliases', { names: merged.aliases.join(', ') })}
          </Text>
        )}
      </HeroCard>
      {droppedValueMessages.length > 0 && (
        <Banner tone="warning" message={droppedValueMessages.join(' ')} />
      )}
      {plan.addedRelatives.length > 0 && (
        <ListGroup title={mergeText('gains')}>
          {plan.addedRelatives.map(({ personId, role }) => {
            const person = personsById.get(personId);
            return (
              person && (
                <PersonRow
                  key={`${role}:${personId}`}
                  person={person}
                  subtitle={formText(`relatives.${role}`)}
                />
              )
            );
          })}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  result: {
    gap: 0,
  },
});
