import type {ImportSample} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge, Fact, SectionTitle, SummaryCard} from '../../../shared';
import {OUTCOME_TONES} from '../imports.utils';

interface SampleRowsProps {
  samples: ImportSample[];
}

export function SampleRows({samples}: SampleRowsProps): ReactElement | null {
  const {t} = useTranslator();
  if (samples.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('imports.samples')} />
      {samples.map(({row, outcome, values}) => (
        <SummaryCard
          key={row}
          title={t('imports.rowNumber', {row})}
          trailing={
            <Badge
              tone={OUTCOME_TONES[outcome]}
              label={t(`imports.${outcome}`)}
            />
          }>
          {values.map(({column, value}) => (
            <Fact key={column} label={column} value={value} />
          ))}
        </SummaryCard>
      ))}
    </>
  );
}
