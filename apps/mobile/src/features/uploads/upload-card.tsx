import { type ColorName, radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  type IconName,
  ProgressBar,
  Sheet,
  Text,
} from '../../shared/components';
import { formatDuration, formatFileSize } from '../../shared/i18n';
import { createThemedStyles } from '../../shared/theme';
import { joinLabels } from '../story/story-labels';
import { StoredRecordingPlayer } from './stored-recording-player';
import { getTotalSizeBytes } from './upload-manifest';
import { UploadRecoveryAction } from './upload-recovery-action';
import { isUploadFailure, type Upload, type UploadStatus } from './upload-status';
import { getUploadStatusText, getUploadTitle } from './upload-status-text';
import { t } from './upload-text';
import { useUploadActions } from './use-upload-actions';

const STATUS_APPEARANCES: Record<UploadStatus, { icon: IconName; color: ColorName }> = {
  queued: { icon: 'clock', color: 'textSecondary' },
  offline: { icon: 'offline', color: 'textSecondary' },
  wifi_required: { icon: 'offline', color: 'textSecondary' },
  hashing: { icon: 'cloudUpload', color: 'primary' },
  uploading: { icon: 'cloudUpload', color: 'primary' },
  retry_scheduled: { icon: 'offline', color: 'onAccentContainer' },
  quota_exceeded: { icon: 'hourglass', color: 'onAccentContainer' },
  video_plan_required: { icon: 'hourglass', color: 'onAccentContainer' },
  teller_not_found: { icon: 'warning', color: 'onAccentContainer' },
  cancelled: { icon: 'error', color: 'error' },
  access_lost: { icon: 'error', color: 'error' },
  file_missing: { icon: 'error', color: 'error' },
  refused: { icon: 'error', color: 'error' },
};

function getTargetIcon({ target }: Upload): IconName {
  if (target.kind === 'attachment') return target.attachmentKind;
  return target.mediaType === 'video' ? 'video' : 'microphone';
}

interface UploadCardProps {
  upload: Upload;
  tellerName?: string;
  /** False for a user without a family, who has no player and no screen to resolve a failure on. */
  hasFamily: boolean;
}

export function UploadCard({ upload, tellerName, hasFamily }: UploadCardProps): ReactElement {
  const styles = useStyles();
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const { shareUpload, deleteUpload } = useUploadActions(upload);
  const { uploadStatus, target } = upload;
  const recording = target.kind === 'recording' ? target : null;
  const title = getUploadTitle(upload);
  const { icon, color } = STATUS_APPEARANCES[uploadStatus];
  const hasFiles = uploadStatus !== 'file_missing';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.iconDisc}>
          <Icon name={getTargetIcon(upload)} size={24} color="primary" />
        </View>
        <View style={styles.flexible}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary">
            {joinLabels([
              tellerName,
              recording && formatDuration(recording.durationSec),
              formatFileSize(getTotalSizeBytes(upload)),
            ])}
          </Text>
        </View>
      </View>

      <View style={styles.status}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="label" color={color} style={styles.flexible}>
          {getUploadStatusText(upload)}
        </Text>
      </View>
      {uploadStatus === 'uploading' && (
        <ProgressBar progress={upload.progressPercent / 100} label={title} />
      )}
      {isUploadFailure(uploadStatus) && (
        <Text variant="secondary">{t(`explanation.${uploadStatus}`)}</Text>
      )}

      <View style={styles.actions}>
        <View>{hasFamily && <UploadRecoveryAction upload={upload} />}</View>
        <View style={styles.fileActions}>
          {recording && hasFiles && hasFamily && (
            <IconButton
              icon="play"
              label={t('playItem', { name: title })}
              color="primary"
              onPress={() => setIsPlayerOpen(true)}
            />
          )}
          {hasFiles && (
            <IconButton
              icon="share"
              label={t('shareItem', { name: title })}
              color="primary"
              onPress={shareUpload}
            />
          )}
          <IconButton
            icon="delete"
            label={t('deleteItem', { name: title })}
            color="textSecondary"
            onPress={() => void deleteUpload()}
          />
        </View>
      </View>

      {recording && (
        <Sheet isOpen={isPlayerOpen} title={title} onClose={() => setIsPlayerOpen(false)}>
          <StoredRecordingPlayer
            id={upload.id}
            title={title}
            mediaType={recording.mediaType}
            segments={upload.files}
          />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingBottom: spacing.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  iconDisc: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  flexible: {
    flex: 1,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fileActions: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: -spacing.sm,
  },
}));
