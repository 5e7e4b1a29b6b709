import type { FamilyExport, SignedMedia } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, HeroCard, ProgressBar, Text } from '../../shared/components';
import { announceMessage } from '../../shared/feedback';
import { commonText, formatDayMonth, formatFileSize } from '../../shared/i18n';
import { joinLabels } from '../story/story-labels';
import { useDeleteExportMutation } from './export-queries';
import { exportText } from './export-text';
import { useExportSharing } from './use-export-sharing';

interface ExportCardProps {
  familyExport: FamilyExport;
  /** The name of the shared file, without an extension. */
  name: string;
  onRetry(): void;
}

function ProcessingCard({ familyExport }: { familyExport: FamilyExport }): ReactElement {
  const { id, kind, progressPercent } = familyExport;
  const deleteMutation = useDeleteExportMutation(id);
  const title = exportText(progressPercent === 0 ? 'queued' : `processing.${kind}`);

  return (
    <HeroCard>
      <View style={styles.summary}>
        <Text variant="eyebrow">{exportText('percent', { percent: progressPercent })}</Text>
        <Text variant="section">{title}</Text>
      </View>
      <ProgressBar progress={progressPercent / 100} label={title} />
      <Text variant="secondary">{exportText('canLeave')}</Text>
      <Button
        variant="secondary"
        label={commonText('cancel')}
        isBusy={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate()}
      />
    </HeroCard>
  );
}

function ReadyCard({
  familyExport,
  file,
  name,
}: Omit<ExportCardProps, 'onRetry'> & { file: SignedMedia }): ReactElement {
  const { id, kind, bookOptions, createdAt, expiresAt } = familyExport;
  const sharing = useExportSharing(familyExport, file, name);
  const deleteMutation = useDeleteExportMutation(id);
  const title = exportText(`ready.${kind}`);
  const size = formatFileSize(file.sizeBytes);

  useEffect(() => announceMessage(title), [title]);

  function deleteExport(): void {
    sharing.removeDownload();
    deleteMutation.mutate();
  }

  function renderDownload(receivedBytes: number): ReactElement {
    const label = exportText('downloading', { received: formatFileSize(receivedBytes), size });
    return (
      <>
        <ProgressBar progress={receivedBytes / file.sizeBytes} label={label} />
        <Text variant="secondary">{label}</Text>
        <Button variant="secondary" label={commonText('cancel')} onPress={sharing.cancelDownload} />
      </>
    );
  }

  return (
    <HeroCard tone="primary">
      <View style={styles.summary}>
        <Text variant="eyebrow">
          {joinLabels([
            exportText(`format.${kind}`),
            bookOptions && exportText(`format.${bookOptions.pageSize}`),
            size,
          ])}
        </Text>
        <Text variant="section">{title}</Text>
        <Text variant="secondary">
          {exportText('retention', {
            createdDate: formatDayMonth(createdAt),
            expiryDate: formatDayMonth(expiresAt),
          })}
        </Text>
      </View>
      {sharing.receivedBytes === null ? (
        <View style={styles.summary}>
          <Button
            icon="share"
            label={exportText('share')}
            isBusy={sharing.isPending}
            onPress={sharing.shareFile}
          />
          <Button
            variant="text"
            label={exportText('delete')}
            isBusy={deleteMutation.isPending}
            onPress={deleteExport}
          />
        </View>
      ) : (
        renderDownload(sharing.receivedBytes)
      )}
    </HeroCard>
  );
}

/** Shows an export's progress, its failure, or the finished file with the share sheet. */
export function ExportCard({ familyExport, name, onRetry }: ExportCardProps): ReactElement {
  const { id, kind, status, file } = familyExport;
  if (status === 'processing') return <ProcessingCard familyExport={familyExport} />;
  if (file) return <ReadyCard key={id} familyExport={familyExport} file={file} name={name} />;
  return (
    <Banner
      tone="error"
      title={exportText(`failedTitle.${kind}`)}
      message={exportText('failedMessage')}
      action={{ label: commonText('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs,
  },
});
