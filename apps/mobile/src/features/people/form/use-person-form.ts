import type { Person, PersonChanges, Relative, Tree } from '@oftentold/contracts';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useServices } from '../../../infrastructure/platform/services-context';
import { useUnsavedChangesGuard } from '../../../shared/feedback';
import { createPersonFormResolver } from './person-form-validation';
import {
  convertToPersonChanges,
  diffRelatives,
  listFormRelatives,
  type PersonFormValues,
  pickChangedValues,
} from './person-form-values';
import { readPhotoBase64 } from './photo-file';

export interface PersonForm {
  personId: Person['id'];
  tree: Tree;
  form: UseFormReturn<PersonFormValues>;
  values: PersonFormValues;
  relatives: Relative[];
  setValues: (values: Partial<PersonFormValues>) => void;
  setRelatives: (relatives: Relative[]) => void;
  /** Returns the request body for the values that differ from `baseline`. */
  readChanges: (baseline?: PersonFormValues) => Promise<PersonChanges>;
  /** Shows `baseline` in every field that the user has not changed. */
  replaceBaseline: (baseline: PersonFormValues) => void;
  allowNavigation: () => void;
}

export function usePersonForm(
  personId: string,
  tree: Tree,
  initialValues: PersonFormValues,
): PersonForm {
  const { fileStore } = useServices();
  const [currentBaseline, setCurrentBaseline] = useState(initialValues);
  const form = useForm({
    defaultValues: initialValues,
    resolver: createPersonFormResolver(personId, tree),
  });
  // defaultValues holds every key, so the watched values are complete.
  const values = useWatch({ control: form.control }) as PersonFormValues;
  const isDirty = Object.keys(pickChangedValues(values, currentBaseline)).length > 0;
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  function setValues(changedValues: Partial<PersonFormValues>): void {
    for (const [name, value] of Object.entries(changedValues)) {
      form.setValue(name as keyof PersonFormValues, value);
    }
  }

  function setRelatives(relatives: Relative[]): void {
    setValues(diffRelatives(personId, tree, relatives));
    void form.trigger('addedRelatives');
  }

  async function readChanges(baseline = currentBaseline): Promise<PersonChanges> {
    const currentValues = form.getValues();
    return {
      ...convertToPersonChanges(pickChangedValues(currentValues, baseline)),
      ...diffRelatives(personId, tree, listFormRelatives(personId, tree, currentValues)),
      photoBase64: await readPhotoBase64(fileStore, currentValues.photo),
    };
  }

  function replaceBaseline(baseline: PersonFormValues): void {
    setValues({ ...baseline, ...pickChangedValues(form.getValues(), currentBaseline) });
    setCurrentBaseline(baseline);
  }

  const relatives = listFormRelatives(personId, tree, values);
  return {
    personId,
    tree,
    form,
    values,
    relatives,
    setValues,
    setRelatives,
    readChanges,
    replaceBaseline,
    allowNavigation,
  };
}
