import { prepareZXingModule } from 'barcode-detector/ponyfill';

export { CameraView, useCameraPermissions } from 'expo-camera';

// Left alone, the decoder fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });

export const HOW_TO_ALLOW_CAMERA = window.isSecureContext
  ? 'Allow it in the site settings beside the address bar to scan labels, or type the code below.'
  : 'A browser allows it only over HTTPS. Use a handheld scanner, or type the code below.';

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;
