import { MAX_PERSON_PHOTO_BYTES, type Person } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../../infrastructure/platform/attachment-services';
import { useServices } from '../../../infrastructure/platform/services-context';
import { Avatar, Button, FieldMessage, Icon } from '../../../shared/components';
import { type MenuAction, showActionMenu } from '../../../shared/feedback';
import { formatFileSize } from '../../../shared/i18n';
import { createThemedStyles } from '../../../shared/theme';
import { PersonAvatar } from '../person-avatar';
import { formText } from './person-form-text';
import type { PhotoChange } from './person-form-values';
import { PHOTO_DRAFT_DIRECTORY } from './photo-file';

const AVATAR_SIZE = 80;

interface PhotoFieldProps {
  person: Pick<Person, 'id' | 'displayName' | 'photo'>;
  value: PhotoChange;
  onChange: (value: PhotoChange) => void;
}

export function PhotoField({ person, value, onChange }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { filePickers, fileStore, createId } = useServices();
  const [error, setError] = useState<string>();
  const storedPhoto = value.kind === 'unchanged' ? person.photo : null;
  const hasPhoto = value.kind === 'picked' || storedPhoto !== null;

  useEffect(() => () => void fileStore.removePath(PHOTO_DRAFT_DIRECTORY), [fileStore]);

  async function importPhoto(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
    setError(undefined);
    try {
      const [file] = await pickFiles();
      if (!file) return;
      const path = `${PHOTO_DRAFT_DIRECTORY}/${createId()}`;
      await fileStore.importFile(file.uri, path);
      const sizeBytes = await fileStore.getSize(path);
      if (!sizeBytes) setError(formText('photo.pickFailed'));
      else if (sizeBytes > MAX_PERSON_PHOTO_BYTES) {
        setError(formText('photo.tooLarge', { size: formatFileSize(MAX_PERSON_PHOTO_BYTES) }));
      } else onChange({ kind: 'picked', path, uri: await fileStore.getUri(path) });
    } catch {
      // Pickers fail with platform-specific errors, which all map to one message.
      setError(formText('photo.pickFailed'));
    }
  }

  function showSources(): void {
    const actions: MenuAction[] = [
      {
        label: formText('photo.library'),
        icon: 'photoLibrary',
        onPress: () => importPhoto(() => filePickers.pickPhotos({ maxCount: 1 })),
      },
      {
        label: formText('photo.file'),
        icon: 'folder',
        onPress: () =>
          importPhoto(() =>
            filePickers.pickDocuments({ contentTypes: ['image/*'], isMultiple: false }),
          ),
      },
    ];
    if (hasPhoto) {
      actions.push({
        label: formText('photo.remove'),
        icon: 'delete',
        isDestructive: true,
        onPress: () => onChange({ kind: person.photo ? 'removed' : 'unchanged' }),
      });
    }
    showActionMenu({ actions });
  }

  function renderPreview(): ReactElement {
    if (value.kind === 'picked') {
      return (
        <Avatar
          id={person.id}
          name={person.displayName}
          size={AVATAR_SIZE}
          imageSource={{ uri: value.uri }}
        />
      );
    }
    if (storedPhoto || person.displayName.trim()) {
      return <PersonAvatar person={{ ...person, photo: storedPhoto }} size={AVATAR_SIZE} />;
    }
    return (
      <View style={styles.placeholder}>
        <Icon name="person" size={36} color="controlOutline" />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {renderPreview()}
        <Button
          label={formText(hasPhoto ? 'photo.change' : 'photo.add')}
          icon="photoAdd"
          variant="tonal"
          size="compact"
          onPress={showSources}
          style={styles.button}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    gap: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: radius.pill,
  },
  button: {
    flexShrink: 1,
  },
}));
