import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// The library builds a new scanner whenever this array's identity changes.
const QR_ONLY: ['qr-code'] = ['qr-code'];

/** The camera output that decodes QR codes on Android. */
export function useQrOutput(onText: (text: string) => void, onError: () => void) {
  return useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: codes => codes.forEach(({ rawValue }) => rawValue && onText(rawValue)),
    onError,
  });
}
