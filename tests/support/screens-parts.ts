/** What the stand-ins for the camera, the vibrator and the screen lock report and record. */
export const phoneParts = {
  camera: 'granted' as 'granted' | 'denied' | 'undetermined',
  vibrations: 0,
  /** How many screens hold the display on. */
  keptAwake: 0,
};
