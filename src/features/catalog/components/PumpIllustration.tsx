import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {Colors, Radius, Tones} from '../../../theme';

const STRAINER_SLOTS = 'M124 34v20M131 34v20M138 34v20';
const STAGE_JOINTS = 'M164 26v36M182 26v36M200 26v36M218 26v36';
const CABLE = 'M106 24q0-8 8-8h122q14 0 22-8';

/** A generic submersible pump set, shown for a model without a picture. */
export function PumpIllustration(): ReactElement {
  const {ink, tint} = Tones.blue;
  return (
    <View style={styles.frame}>
      <Svg aria-hidden width="80%" height={80} viewBox="0 0 272 80">
        <G
          fill={Colors.surface}
          stroke={ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Rect x={248} y={35} width={18} height={18} rx={2} />
          <Path d="M236 26l16 7v22l-16 7z" />
          <Rect x={114} y={29} width={34} height={30} />
          <Rect x={6} y={24} width={110} height={40} rx={6} />
          <Rect x={38} y={35} width={44} height={18} rx={3} fill={tint} />
          <Rect x={146} y={26} width={90} height={36} rx={2} />
          <Path d={STRAINER_SLOTS + STAGE_JOINTS + CABLE} fill="none" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Tones.blue.tint,
    borderRadius: Radius.control,
  },
});
