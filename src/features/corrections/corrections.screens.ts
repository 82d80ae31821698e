import type {Correction} from '@pumpsetu/domain';
import type {ScreenRoutes} from '../../shared';
import {CorrectionFormScreen} from './screens/CorrectionFormScreen';
import {CorrectionsScreen} from './screens/CorrectionsScreen';

declare global {
  interface ScreenParams {
    Corrections: {serial: string};
    CorrectionForm: {serial: string; correction: Correction};
  }
}

export const correctionsScreens = {
  Corrections: {
    path: 'pump/:serial/correct',
    permission: 'administer',
    component: CorrectionsScreen,
  },
  CorrectionForm: {
    path: 'pump/:serial/correct/:correction',
    permission: 'administer',
    component: CorrectionFormScreen,
  },
} satisfies ScreenRoutes;
