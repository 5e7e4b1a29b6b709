import type { Person, StoryPersonRole } from '@oftentold/contracts';
import { sizes, spacing } from '@oftentold/tokens';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, IconButton, Sheet, Text, Touchable } from '../../../shared/components';
import { commonText } from '../../../shared/i18n';
import { PersonAvatar } from '../../people/person-avatar';
import { PersonPickerSheet } from '../../people/person-picker-sheet';
import { usePersonsById } from '../../people/person-queries';
import { t } from './editing-text';
import { SaveErrorBanner } from './save-error-banner';
import { type StoryEditorProps, useStoryEditor } from './use-story-editor';

const AVATAR_SIZE = 40;

export function PersonsSheet(props: StoryEditorProps): ReactElement {
  const { story, isOpen } = props;
  const router = useRouter();
  const editor = useStoryEditor(props);
  const personsById = usePersonsById();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setRole(personId: string, role: StoryPersonRole): void {
    editor.saveChanges({ addedPersons: [{ personId, role }] });
  }

  function openBook(personId: string): void {
    editor.closeEditor();
    router.push(`/book/${personId}`);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={t('persons.heading')} onClose={editor.closeEditor}>
        <SaveErrorBanner editor={editor} />
        {story.persons.length === 0 && <Text color="textSecondary">{t('persons.none')}</Text>}
        {story.persons.map(({ personId, role }) => {
          const person = personsById.get(personId);
          return (
            person && (
              <StoryPersonRow
                key={personId}
                person={person}
                role={role}
                onOpen={() => openBook(personId)}
                onChangeRole={(nextRole) => setRole(personId, nextRole)}
                onRemove={() => editor.saveChanges({ removedPersonIds: [personId] })}
              />
            )
          );
        })}
        <Button
          icon="add"
          label={t('persons.add')}
          variant="secondary"
          isBusy={editor.isSaving}
          onPress={() => setIsPickerOpen(true)}
        />
      </Sheet>
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('persons.add')}
        excludedPersonIds={[story.tellerPersonId, ...story.persons.map(({ personId }) => personId)]}
        onSelect={(person) => setRole(person.id, 'mentioned')}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

interface StoryPersonRowProps {
  person: Person;
  role: StoryPersonRole;
  onOpen(): void;
  onChangeRole(role: StoryPersonRole): void;
  onRemove(): void;
}

function StoryPersonRow(props: StoryPersonRowProps): ReactElement {
  const { person, role } = props;
  const name = person.displayName;
  const isPresent = role === 'present';

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('persons.openBook', { name })}
        style={styles.person}
        onPress={props.onOpen}
      >
        <PersonAvatar person={person} size={AVATAR_SIZE} />
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
      </Touchable>
      <View style={styles.controls}>
        <Chip
          size="small"
          style={styles.role}
          icon="swap"
          tone={isPresent ? 'tonal' : 'muted'}
          label={t(`persons.${role}`)}
          accessibilityLabel={t(`persons.${role}Label`, { name })}
          onPress={() => props.onChangeRole(isPresent ? 'mentioned' : 'present')}
        />
        <IconButton
          icon="close"
          label={commonText('removeItem', { name })}
          onPress={props.onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  role: {
    alignSelf: 'center',
  },
  name: {
    flexShrink: 1,
  },
});
