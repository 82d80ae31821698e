import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const QR_ONLY: ScannedObjectType[] = ['qr'];

/** iOS reads codes itself, so the ML Kit package is not linked there. */
export function useQrOutput(onCodes: (codes: string[]) => void): CameraOutput {
  return useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned: objects =>
      onCodes(objects.filter(isScannedCode).flatMap(code => code.value ?? [])),
  });
}
