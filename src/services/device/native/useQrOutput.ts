import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];

// The next frame is a new try.
function skipUnreadableFrame(): void {}

/** Android's reader: ML Kit, with its model inside the app. */
export function useQrOutput(onCodes: (codes: string[]) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: codes =>
      onCodes(codes.flatMap(code => code.rawValue ?? [])),
    onError: skipUnreadableFrame,
  });
}
