import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTranslator} from '../../../i18n';
import type {CameraState} from '../../../services/device/device.types';
import {services} from '../../../services/services';
import {AppText, IconButton, useKeyboardHeight} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';
import {useCodeReader} from '../hooks/useCodeReader';
import {useInForeground} from '../hooks/useInForeground';
import {CameraProblemCard} from './CameraProblemCard';

const AIMING_FRAME_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

// Both heights keep the serial field visible on a small phone.
const WINDOW_HEIGHT_RATIO = 0.4;
const HEIGHT_WITH_KEYBOARD = 120;

interface CameraPaneProps {
  onSerial(serial: string): Promise<void>;
}

/** The viewfinder with its aiming frame and torch. The camera runs only while the screen is focused. */
export function CameraPane({onSerial}: CameraPaneProps): ReactElement {
  const {t} = useTranslator();
  const {Viewfinder} = services().camera;
  const isFocused = useIsFocused();
  const isInForeground = useInForeground();
  const fullHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const height = useKeyboardHeight() > 0 ? HEIGHT_WITH_KEYBOARD : fullHeight;
  const [state, setState] = useState<CameraState>({status: 'starting'});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const {status} = state;
  const {aimHint, onCodes} = useCodeReader(status === 'live', onSerial);
  const problem = status !== 'starting' && status !== 'live' && status;

  useEffect(() => {
    if (!isFocused) {
      setState({status: 'starting'});
      setIsTorchOn(false);
    }
  }, [isFocused]);

  function restartCamera(): void {
    setState({status: 'starting'});
    setRetryCount(retryCount + 1);
  }

  // The viewfinder stays mounted during a problem, to detect a permission granted in settings.
  return (
    <>
      {problem && (
        <CameraProblemCard problem={problem} onRetry={restartCamera} />
      )}
      <View style={[styles.pane, {height}, problem && styles.hidden]}>
        <View style={styles.preview}>
          {isFocused && (
            <Viewfinder
              key={retryCount}
              active={isInForeground}
              torch={isTorchOn}
              onCodes={onCodes}
              onState={setState}
            />
          )}
          <View style={styles.aimingFrame}>
            <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={AIMING_FRAME_PATH}
                fill="none"
                stroke={Colors.scrim}
                strokeWidth={3.5}
                strokeLinecap="round"
              />
              <Path
                d={AIMING_FRAME_PATH}
                fill="none"
                stroke={Colors.onPrimary}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </View>
        <View aria-live="polite" style={styles.hint}>
          <AppText size="sm" align="center" color={Colors.onPrimary}>
            {t(`scan.aim.${status === 'live' ? aimHint : 'starting'}`)}
          </AppText>
        </View>
        {state.status === 'live' && state.hasTorch && (
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              color={isTorchOn ? Colors.text : Colors.onPrimary}
              background={isTorchOn ? Colors.surface : Colors.scrim}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pane: {
    maxHeight: 380,
    overflow: 'hidden',
    backgroundColor: Colors.viewfinder,
    borderRadius: Radius.card,
  },
  hidden: {display: 'none'},
  preview: {flex: 1},
  // Taps pass through to the camera's tap-to-focus gesture.
  aimingFrame: {flex: 1, margin: Spacing.xl, pointerEvents: 'none'},
  hint: {padding: Spacing.sm, backgroundColor: Colors.viewfinder},
  torch: {position: 'absolute', top: Spacing.sm, right: Spacing.sm},
});
