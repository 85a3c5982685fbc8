import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// The library builds a new output whenever this array's identity changes.
const QR_ONLY: ['qr'] = ['qr'];

/** iOS decodes QR codes itself, and reports failures through the camera. */
export function useQrOutput(onText: (text: string) => void) {
  return useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({ value }) => value && onText(value)),
  });
}
