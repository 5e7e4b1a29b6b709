import { sizes, spacing } from '@oftentold/tokens';
import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  PhotoCameraHandle,
  PickedFile,
} from '../../infrastructure/platform/attachment-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { IconButton, Screen, StackHeader } from '../../shared/components';
import { ThemeScope } from '../../shared/theme';
import { t } from './attachment-text';

interface PhotoCameraModalProps {
  /** Receives null when the user closes the camera. */
  onFinish: (result: PickedFile | Error | null) => void;
}

export function PhotoCameraModal({ onFinish }: PhotoCameraModalProps): ReactElement {
  const { PhotoCamera } = useServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const captureMutation = useMutation({
    mutationFn: async () => (await cameraRef.current?.takePhoto()) ?? null,
    onSuccess: onFinish,
    onError: onFinish,
  });

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onFinish(null)}
    >
      <ThemeScope scheme="dark">
        <StatusBar style="light" />
        <Screen
          isScrollable={false}
          hasGutter={false}
          header={<StackHeader backIcon="close" onBack={() => onFinish(null)} />}
        >
          <PhotoCamera ref={cameraRef} onError={onFinish} style={styles.camera} />
          <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
            <IconButton
              icon="camera"
              label={t('takePhoto')}
              variant="primary"
              size={sizes.play + spacing.md}
              isBusy={captureMutation.isPending}
              onPress={() => captureMutation.mutate()}
            />
          </View>
        </Screen>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
  },
  controls: {
    alignItems: 'center',
  },
});
