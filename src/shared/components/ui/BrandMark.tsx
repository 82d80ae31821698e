import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {Colors} from '../../../theme';

const BRIDGE_OVER_WAVE =
  'M7 11h34M11 11v18M37 11v18M24 11v7M11 29a13 11 0 0 1 26 0M6 38q4.5-5 9 0t9 0 9 0 9 0';

interface BrandMarkProps {
  size: number;
}

/** Drawn in white, for a crimson ground. */
export function BrandMark({size}: BrandMarkProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={BRIDGE_OVER_WAVE}
        fill="none"
        stroke={Colors.onPrimary}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
