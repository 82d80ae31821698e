import {formatRupees, type JobCard} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Column, Fact} from '../../../shared';
import {LineTable} from './LineTable';

interface EstimateLinesProps {
  jobCard: JobCard;
  showsListPrice?: boolean;
}

export function EstimateLines({
  jobCard,
  showsListPrice,
}: EstimateLinesProps): ReactElement {
  const {t} = useTranslator();
  return (
    <LineTable
      lines={jobCard.lines.map(line => ({...line, code: line.partCode}))}
      showsListPrice={showsListPrice}>
      <Column gap="sm">
        <Fact label={t('jobs.labour')} value={formatRupees(jobCard.labour)} />
        <Fact
          strong
          label={t('jobs.total')}
          value={formatRupees(jobCard.total)}
        />
      </Column>
    </LineTable>
  );
}
