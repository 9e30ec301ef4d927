import { Linking } from 'react-native';

export { CameraView, useCameraPermissions } from 'expo-camera';

export const HOW_TO_ALLOW_CAMERA = 'Allow it in Settings to scan labels, or type the code below.';

export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
