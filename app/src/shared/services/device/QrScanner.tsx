import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import { useFirstSighting } from './useFirstSighting';
import { useQrOutput } from './useQrOutput';

export type ScannerRefusal = 'no_camera' | 'denied' | 'failed';

export interface QrScannerProps {
  /** Called once for a code, however long it is held before the camera. */
  onCode: (text: string) => void;
  /** Scanning is not possible, so the screen should ask for the six digits. */
  onUnavailable: (reason: ScannerRefusal) => void;
  /** Must give the preview a size. */
  style: StyleProp<ViewStyle>;
}

/** The back camera's preview, scanning while mounted. It asks for permission if need be. */
export function QrScanner({ onCode, onUnavailable, style }: QrScannerProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const isActive = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const refuse = useEffectEvent(onUnavailable);
  const fail = () => onUnavailable('failed');
  const output = useQrOutput(useFirstSighting(onCode), fail);

  useEffect(() => {
    let isMounted = true;
    findCamera()
      .catch(() => 'failed' as const)
      .then(found => isMounted && (typeof found === 'string' ? refuse(found) : setDevice(found)));
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <View style={style}>
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          outputs={[output]}
          isActive={isActive}
          onError={fail}
        />
      )}
    </View>
  );
}

async function findCamera(): Promise<CameraDevice | ScannerRefusal> {
  const device = await getDefaultCameraDevice('back');
  if (!device) {
    return 'no_camera';
  }
  const status = VisionCamera.cameraPermissionStatus;
  const isAllowed =
    status === 'not-determined'
      ? await VisionCamera.requestCameraPermission()
      : status === 'authorized';
  return isAllowed ? device : 'denied';
}

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
