import {createScanDeduplicator, serialInCode} from '@pumpsetu/domain';
import {debounce, uniq} from 'lodash-es';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Vibration} from 'react-native';

type AimHint = 'ready' | 'several' | 'foreign';

const HINT_DURATION_MS = 2000;
const VIBRATION_MS = 40;

interface CodeReader {
  aimHint: AimHint;
  onCodes(codes: string[]): void;
}

/** Converts detected QR codes to serials, and calls `onSerial` once for each. */
export function useCodeReader(
  isCameraLive: boolean,
  onSerial: (serial: string) => Promise<void>,
): CodeReader {
  const [aimHint, setAimHint] = useState<AimHint>('ready');
  const [deduplicator] = useState(createScanDeduplicator);
  const isHandling = useRef(false);
  const scheduleHintReset = useMemo(
    () => debounce(() => setAimHint('ready'), HINT_DURATION_MS),
    [],
  );
  useEffect(() => scheduleHintReset.cancel, [scheduleHintReset]);

  // Otherwise Back would reopen the pump whose label is still in view.
  useEffect(() => {
    if (isCameraLive) {
      deduplicator.restartTimers(Date.now());
    }
  }, [deduplicator, isCameraLive]);

  function onCodes(codes: string[]): void {
    if (!isCameraLive || codes.length === 0) {
      return;
    }
    const [serial, secondSerial] = uniq(
      codes.flatMap(code => serialInCode(code) ?? []),
    );
    // With several labels in view, picking one could sell the wrong pump.
    if (!serial || secondSerial) {
      setAimHint(serial ? 'several' : 'foreign');
      scheduleHintReset();
      return;
    }
    const isUnhandled = deduplicator.recordDetection(serial, Date.now());
    if (isUnhandled && !isHandling.current) {
      deduplicator.markHandled(serial);
      isHandling.current = true;
      setAimHint('ready');
      Vibration.vibrate(VIBRATION_MS);
      onSerial(serial).finally(() => (isHandling.current = false));
    }
  }

  return {aimHint, onCodes};
}
