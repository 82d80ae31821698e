import type {Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Column} from '../../../shared';
import {CoverMeter} from './CoverMeter';

interface CoverSummaryProps {
  pump: Pump;
}

export function CoverSummary({
  pump: {warranty, amc},
}: CoverSummaryProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Column gap="md">
      {warranty && <CoverMeter kind="warranty" period={warranty} />}
      <Column gap="xs">
        {amc && <CoverMeter kind="amc" period={amc} />}
        <AppText size="sm" soft>
          {amc?.planName ?? t('pumps.noAmc')}
        </AppText>
      </Column>
    </Column>
  );
}
