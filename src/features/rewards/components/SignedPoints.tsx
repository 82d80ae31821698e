import {formatPoints} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {AppText} from '../../../shared';
import {Tones} from '../../../theme';

interface SignedPointsProps {
  points: number;
}

export function SignedPoints({points}: SignedPointsProps): ReactElement {
  return (
    <AppText bold color={points < 0 ? Tones.red.ink : Tones.green.ink}>
      {formatPoints(points)}
    </AppText>
  );
}
