import type {Invoice, JobCard} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Callout} from '../../../shared';

interface HeadOfficeRemarkProps {
  record: JobCard | Invoice | null;
}

export function HeadOfficeRemark({
  record,
}: HeadOfficeRemarkProps): ReactElement | null {
  const {t} = useTranslator();
  if (!record?.hoRemark) {
    return null;
  }
  const needsCorrection = ['draft', 'rejected'].includes(record.status);
  return (
    <Callout
      tone={needsCorrection ? 'amber' : 'gray'}
      icon="chatbox-ellipses-outline"
      message={t('jobs.headOfficeRemark', {remark: record.hoRemark})}
    />
  );
}
