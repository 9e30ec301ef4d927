import type { BarcodeSettings } from 'expo-camera';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button, IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { CameraView, HOW_TO_ALLOW_CAMERA, openCameraSettings, useCameraPermissions } from '@/lib/device/camera';
import { useRemembered } from '@/lib/live/device-memory';
import { colors, radii, space } from '@/lib/theme';

import { createSightings } from './sightings';

const BARCODES: BarcodeSettings = {
  barcodeTypes: ['code128', 'qr', 'datamatrix', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code39'],
};
const onOrOff = z.boolean();

type Props = { active: boolean; onCode: (code: string) => void };

/** The camera's part of the scanner. People with a handheld scanner can turn it off, and it stays off. */
export const Viewfinder = memo(function Viewfinder({ active, onCode }: Props): ReactNode {
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [wanted, setWanted] = useRemembered('camera-on', onOrOff, true);
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isNewLook] = useState(createSightings);
  // In the browser the camera keeps the first callback that it was given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && void readPermission());
    return () => watch.remove();
  }, [readPermission]);

  async function turnOn(): Promise<void> {
    setWanted(true);
    setFailed(false);
    await requestPermission();
  }

  if (wanted && permission?.status === 'denied') {
    return (
      <Notice tone="warning" icon={CameraOff} title="Camera access is off" message={HOW_TO_ALLOW_CAMERA}>
        {openCameraSettings ? (
          <Button compact kind="secondary" label="Open settings" onPress={openCameraSettings} />
        ) : (
          <Button compact kind="secondary" label="Try the camera again" onPress={turnOn} />
        )}
      </Notice>
    );
  }
  if (!wanted || failed || !permission?.granted) {
    return (
      <>
        {failed && <Notice tone="warning" icon={CameraOff} message="The camera did not start. Type the code below." />}
        <Button compact kind="secondary" icon={CameraIcon} label="Use camera" onPress={turnOn} />
      </>
    );
  }
  return (
    <View style={styles.window}>
      {active && (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={BARCODES}
          onBarcodeScanned={({ data }) => isNewLook(data, performance.now()) && latest.current(data)}
          onMountError={() => setFailed(true)}
        />
      )}
      <View style={styles.aim} />
      <View style={styles.controls}>
        <IconButton label="Turn camera off" icon={CameraOff} {...onPicture} onPress={() => setWanted(false)} />
        {Platform.OS !== 'web' && (
          <IconButton
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            icon={torch ? FlashlightOff : Flashlight}
            {...onPicture}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
});

const onPicture = { color: colors.white, fill: colors.scrim };

const styles = StyleSheet.create({
  window: {
    height: 150,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.bar,
  },
  aim: { height: 2, marginHorizontal: 64, backgroundColor: colors.pink },
  controls: { position: 'absolute', top: space.sm, bottom: space.sm, right: space.sm, justifyContent: 'space-between' },
});
