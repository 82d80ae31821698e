import {formatRupees, type JobCard} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {AppText, Column, Fact} from '../../../shared';
import {PhotoStrip} from '../../media';
import {HeadOfficeRemark} from './HeadOfficeRemark';
import {LineTable} from './LineTable';

interface EstimateDetailsProps {
  jobCard: JobCard;
  showsListPrice?: boolean;
}

export function EstimateDetails({
  jobCard,
  showsListPrice,
}: EstimateDetailsProps): ReactElement {
  const {t} = useWording();
  return (
    <Column gap="md">
      <HeadOfficeRemark record={jobCard} />
      <Column>
        <AppText size="sm" soft>
          {t('jobs.notes')}
        </AppText>
        <AppText selectable>{jobCard.notes}</AppText>
      </Column>
      <PhotoStrip urls={jobCard.photoUrls} />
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
    </Column>
  );
}
