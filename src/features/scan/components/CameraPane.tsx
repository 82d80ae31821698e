import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useWording} from '../../../i18n';
import type {CameraState} from '../../../services/device/device.types';
import {services} from '../../../services/services';
import {AppText, IconButton} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';
import {useCodeReader} from '../hooks/useCodeReader';
import {useInForeground} from '../hooks/useInForeground';
import {CameraProblemCard} from './CameraProblemCard';

const FOUR_CORNERS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

// Leaves the field and its button in view on a small phone.
const SHARE_OF_HEIGHT = 0.4;

interface CameraPaneProps {
  on: boolean;
  onSerial(serial: string): Promise<void>;
  onRetry(): void;
}

export function CameraPane({
  on,
  onSerial,
  onRetry,
}: CameraPaneProps): ReactElement {
  const {t} = useWording();
  const {Viewfinder} = services().camera;
  const height = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const inForeground = useInForeground();
  const {aim, onCodes} = useCodeReader(onSerial);
  const [state, setState] = useState<CameraState>({status: 'starting'});
  const [torch, setTorch] = useState(false);
  const {status} = state;
  const problem = status !== 'starting' && status !== 'live' && status;

  // The viewfinder stays mounted behind a problem, to notice a permission given in settings.
  return (
    <>
      {problem && <CameraProblemCard problem={problem} onRetry={onRetry} />}
      <View style={[styles.pane, {height}, problem && styles.hidden]}>
        {on && (
          <Viewfinder
            active={inForeground}
            torch={torch}
            onCodes={onCodes}
            onState={setState}
          />
        )}
        <View style={styles.target}>
          <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={FOUR_CORNERS}
              fill="none"
              stroke={Colors.onPrimary}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View aria-live="polite" style={styles.advice}>
          <AppText size="sm" align="center" color={Colors.onPrimary}>
            {t(`scan.aim.${status === 'live' ? aim : 'starting'}`)}
          </AppText>
        </View>
        {state.status === 'live' && state.hasTorch && (
          <View style={styles.torch}>
            <IconButton
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
              color={torch ? Colors.text : Colors.onPrimary}
              background={torch ? Colors.surface : Colors.scrim}
              onPress={() => setTorch(!torch)}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pane: {
    minHeight: 200,
    maxHeight: 380,
    overflow: 'hidden',
    backgroundColor: Colors.viewfinder,
    borderRadius: Radius.card,
  },
  hidden: {display: 'none'},
  // A tap goes through to the camera, which focuses there.
  target: {flex: 1, margin: Spacing.xxl, pointerEvents: 'none'},
  advice: {padding: Spacing.sm, backgroundColor: Colors.viewfinder},
  torch: {position: 'absolute', top: Spacing.sm, right: Spacing.sm},
});
