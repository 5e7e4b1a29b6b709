import type { GedcomSummary } from '@oftentold/contracts';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  OfflineNotice,
  Screen,
  StackHeader,
  useIsOnline,
} from '../../shared/components';
import { announceMessage } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { ImportHero, ImportSteps } from './import-intro';
import { hasChanges, ImportPreview, ImportPreviewSkeleton } from './import-preview';
import { getImportErrorMessage, importText, isRetryableImportError } from './import-text';
import { TreeIllustration } from './tree-illustration';
import { type TreeImport, type TreeImportState, useTreeImport } from './use-tree-import';

interface StepProps<Step extends TreeImportState['step']> extends Omit<TreeImport, 'state'> {
  state: Extract<TreeImportState, { step: Step }>;
}

const header = <StackHeader title={importText('title')} />;

function ChooseStep({
  state,
  chooseFile,
  retryPreview,
}: StepProps<'idle' | 'failed'>): ReactElement {
  const isOnline = useIsOnline();
  const label = importText(state.step === 'idle' ? 'choose' : 'chooseAnother');
  return (
    <Screen
      header={header}
      footer={<Button icon="folder" label={label} isDisabled={!isOnline} onPress={chooseFile} />}
    >
      <OfflineNotice message={importText('offline')} />
      {state.step === 'idle' ? (
        <ImportHero />
      ) : (
        <Banner
          tone="error"
          title={importText('errors.readTitle', { fileName: state.fileName })}
          message={getImportErrorMessage(state.error)}
          action={
            isRetryableImportError(state.error)
              ? { label: commonText('retry'), onPress: retryPreview }
              : undefined
          }
        />
      )}
      <ImportSteps />
    </Screen>
  );
}

function ReadingStep({ state, resetImport }: StepProps<'reading'>): ReactElement {
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={commonText('cancel')} onPress={resetImport} />}
    >
      <ImportPreviewSkeleton fileName={state.fileName} />
    </Screen>
  );
}

function getImportLabel({ newPersonCount, newRelationCount }: GedcomSummary): string {
  return newPersonCount > 0
    ? importText('preview.addPersons', { count: newPersonCount })
    : importText('preview.addRelations', { count: newRelationCount });
}

function PreviewStep({ state, chooseFile, startImport }: StepProps<'preview'>): ReactElement {
  const { fileName, summary, isImporting, error } = state;
  const chooseButton = (
    <Button
      variant="secondary"
      size="compact"
      label={importText('chooseAnother')}
      isDisabled={isImporting}
      onPress={chooseFile}
    />
  );
  const footer = hasChanges(summary) && (
    <>
      {error && (
        <Banner
          tone="error"
          title={importText('errors.importTitle')}
          message={getImportErrorMessage(error)}
        />
      )}
      <Button label={getImportLabel(summary)} isBusy={isImporting} onPress={startImport} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false} hasGutter={false}>
      <ImportPreview fileName={fileName} summary={summary} fileAction={chooseButton} />
    </Screen>
  );
}

function ImportedStep({ summary }: { summary: GedcomSummary }): ReactElement {
  const title = importText('result.title', { count: summary.newPersonCount });
  useEffect(() => announceMessage(title), [title]);

  return (
    <Screen header={header}>
      <EmptyState
        illustration={<TreeIllustration />}
        title={title}
        message={importText('result.message')}
        action={{
          icon: 'tree',
          label: importText('result.openTree'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}

export function ImportTreeScreen(): ReactElement {
  const { state, ...actions } = useTreeImport();

  if (state.step === 'reading') return <ReadingStep state={state} {...actions} />;
  if (state.step === 'preview') return <PreviewStep state={state} {...actions} />;
  if (state.step === 'imported') return <ImportedStep summary={state.summary} />;
  return <ChooseStep state={state} {...actions} />;
}
