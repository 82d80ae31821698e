import {createCodeGate, serialInCode} from '@pumpsetu/domain';
import {debounce, uniq} from 'lodash-es';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Vibration} from 'react-native';

type Aim = 'ready' | 'several' | 'foreign';

const ADVICE_SHOWN_MS = 2000;
const BUZZ_MS = 40;

interface CodeReader {
  aim: Aim;
  onCodes(codes: string[]): void;
}

/** Turns what the camera sees into serials, one at a time and once each. */
export function useCodeReader(
  onSerial: (serial: string) => Promise<void>,
): CodeReader {
  const [aim, setAim] = useState<Aim>('ready');
  const [gate] = useState(createCodeGate);
  const answering = useRef(false);
  const clearAdvice = useMemo(
    () => debounce(() => setAim('ready'), ADVICE_SHOWN_MS),
    [],
  );
  useEffect(() => clearAdvice.cancel, [clearAdvice]);

  function onCodes(codes: string[]): void {
    if (codes.length === 0) {
      return;
    }
    const [serial, another] = uniq(
      codes.flatMap(code => serialInCode(code) ?? []),
    );
    // Among stacked boxes, a guess could sell the wrong pump.
    if (!serial || another) {
      setAim(serial ? 'several' : 'foreign');
      clearAdvice();
    } else if (gate.isNew(serial, Date.now()) && !answering.current) {
      gate.markAnswered(serial);
      answering.current = true;
      setAim('ready');
      Vibration.vibrate(BUZZ_MS);
      onSerial(serial).finally(() => (answering.current = false));
    }
  }

  return {aim, onCodes};
}
