import type {Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {AppText, Column} from '../../../shared';
import {PhotoStrip} from '../../media';

interface ReportedFaultProps {
  complaint: Complaint;
}

export function ReportedFault({complaint}: ReportedFaultProps): ReactElement {
  const {t} = useWording();
  return (
    <>
      <Column>
        <AppText size="sm" soft>
          {t('complaints.complaint')}
        </AppText>
        <AppText selectable>{complaint.description}</AppText>
      </Column>
      <PhotoStrip urls={complaint.photoUrls} />
    </>
  );
}
