import {
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permission, PermissionStatus } from '../permission';

const CAMERA_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} satisfies Record<typeof VisionCamera.cameraPermissionStatus, PermissionStatus>;

export const microphonePermission: Permission = {
  async getStatus() {
    return (await getRecordingPermissionsAsync()).status;
  },

  async requestAccess() {
    const { status, granted } = await requestRecordingPermissionsAsync();
    // Android records with the screen off only behind a notification. A refusal is not an error.
    if (granted && Platform.OS === 'android') await requestNotificationPermissionsAsync();
    return status;
  },
};

export const cameraPermission: Permission = {
  async getStatus() {
    return CAMERA_STATUSES[VisionCamera.cameraPermissionStatus];
  },

  async requestAccess() {
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
};
