import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  Banner,
  Button,
  FormTextField,
  LabelledRule,
  OfflineNotice,
  Screen,
  StackHeader,
} from '../../../shared/components';
import { commonText, getErrorCode, getErrorMessage } from '../../../shared/i18n';
import { findPersonWithSameName } from '../person-search';
import { AnchorRelationField } from './anchor-relation-field';
import { GenderField } from './gender-field';
import { LanguageField } from './language-field';
import { formText } from './person-form-text';
import type { PersonFormValues } from './person-form-values';
import { PhotoField } from './photo-field';
import { RelativesField } from './relatives-field';
import { StatusSwitches } from './status-switches';
import type { PersonForm } from './use-person-form';
import { YearFields } from './year-fields';

interface PersonFormLayoutProps {
  title: string;
  personForm: PersonForm;
  storedPerson?: Person;
  /** The person for whom a relative is being added. */
  anchor?: Person;
  /** A rejection is shown above the Save button, and every value is kept. */
  onSave: () => Promise<void>;
  children?: ReactNode;
}

function SaveErrorBanner({ error }: { error: unknown }): ReactElement {
  if (getErrorCode(error) === 'version_conflict') {
    return (
      <Banner
        tone="warning"
        title={formText('conflict.title')}
        message={formText('conflict.message')}
      />
    );
  }
  const message = getErrorMessage(error, {
    person_already_linked: formText('errors.person_already_linked'),
    image_unreadable: formText('errors.image_unreadable'),
    image_too_large: formText('errors.image_too_large'),
    limit_exceeded: formText('errors.limit_exceeded'),
    not_found: formText('errors.not_found'),
    relation_cycle: formText('errors.relativesChanged'),
    relation_duplicate: formText('errors.relativesChanged'),
    parent_not_older: formText('errors.relativesChanged'),
  });
  return <Banner tone="error" message={message} />;
}

export function PersonFormLayout({
  title,
  personForm,
  storedPerson,
  anchor,
  onSave,
  children,
}: PersonFormLayoutProps): ReactElement {
  const { personId, tree, form, values, relatives, setValues, setRelatives } = personForm;
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const [saveError, setSaveError] = useState<unknown>(null);
  const [relativesY, setRelativesY] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const sameNamePerson = storedPerson
    ? undefined
    : findPersonWithSameName(tree.persons, values.displayName);

  async function savePerson(): Promise<void> {
    Keyboard.dismiss();
    setSaveError(null);
    await onSave().catch(setSaveError);
  }

  // An invalid text field receives the focus. The relatives have no input that could.
  function revealRelativesError(fieldErrors: FieldErrors<PersonFormValues>): void {
    if (fieldErrors.addedRelatives && Object.keys(fieldErrors).length === 1) {
      scrollRef.current?.scrollTo({ y: relativesY - spacing.md, animated });
    }
  }

  const footer = (
    <>
      {saveError ? <SaveErrorBanner error={saveError} /> : null}
      <Button
        label={commonText('save')}
        isBusy={isSubmitting}
        onPress={() => void form.handleSubmit(savePerson, revealRelativesError)()}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={title} backIcon="close" />}
      footer={footer}
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <OfflineNotice message={formText('offline')} />
      <PhotoField
        person={{
          id: personId,
          displayName: values.displayName,
          photo: storedPerson?.photo ?? null,
        }}
        value={values.photo}
        onChange={(photo) => setValues({ photo })}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={formText('name')}
        hint={
          sameNamePerson && sameNamePerson.id !== personId
            ? formText('sameName', { name: sameNamePerson.displayName })
            : undefined
        }
        autoCapitalize="words"
        autoComplete={values.isSelf ? 'name' : 'off'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthYear')}
      />
      {anchor && (
        <AnchorRelationField anchor={anchor} relatives={relatives} onChange={setRelatives} />
      )}
      <YearFields personForm={personForm} />
      <StatusSwitches personForm={personForm} storedPerson={storedPerson} />
      <View onLayout={({ nativeEvent }) => setRelativesY(nativeEvent.layout.y)}>
        <RelativesField
          personId={personId}
          relatives={relatives}
          error={errors.addedRelatives?.message}
          onChange={setRelatives}
        />
      </View>
      <LabelledRule label={formText('speech.title')} style={styles.rule} />
      <FormTextField
        control={control}
        name="aliases"
        label={formText('aliases')}
        hint={formText('aliasesHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="soundsLike"
        label={formText('speech.soundsLike')}
        hint={formText('speech.soundsLikeHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GenderField personForm={personForm} />
      <LanguageField value={values.language} onChange={(language) => setValues({ language })} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
  },
  rule: {
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
