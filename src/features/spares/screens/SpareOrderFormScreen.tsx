import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {Callout, dotted, LoadFirst, SummaryCard} from '../../../shared';
import {usePart} from '../../catalog';
import {SpareOrderForm} from '../components/SpareOrderForm';
import {buildLinesFromJobCard, toSpareOrderLine} from '../spares.utils';

interface JobCardOrderFormProps {
  complaintId: string;
}

function JobCardOrderForm({complaintId}: JobCardOrderFormProps): ReactElement {
  const {t} = useTranslator();
  const source = useRecord(
    complaintsApi.get,
    {params: {id: complaintId}},
    {once: true},
  );
  const orders = useRecord(
    sparesApi.list,
    {query: {complaintId}},
    {once: true},
  );
  const existingOrderNumbers = (orders.data?.items ?? [])
    .filter(order => order.status !== 'rejected')
    .map(order => order.number);

  return (
    <LoadFirst title={t('spares.formTitle')} source={source}>
      {complaint => (
        <SpareOrderForm
          initialLines={buildLinesFromJobCard(complaint.jobCard?.lines ?? [])}
          complaintId={complaintId}
          modelId={complaint.modelId}>
          <SummaryCard
            icon="construct-outline"
            tone="red"
            title={t('spares.forComplaint', {number: complaint.number})}
            subtitle={dotted(complaint.modelName, complaint.serial)}
          />
          {existingOrderNumbers.length > 0 && (
            <Callout
              tone="amber"
              icon="alert-circle-outline"
              message={t('spares.alreadyOrdered', {
                numbers: existingOrderNumbers.join(', '),
              })}
            />
          )}
        </SpareOrderForm>
      )}
    </LoadFirst>
  );
}

interface PartOrderFormProps {
  partId: string;
}

function PartOrderForm({partId}: PartOrderFormProps): ReactElement {
  const {t} = useTranslator();
  const source = usePart(partId);
  return (
    <LoadFirst title={t('spares.formTitle')} source={source}>
      {part => <SpareOrderForm initialLines={[toSpareOrderLine(part)]} />}
    </LoadFirst>
  );
}

export function SpareOrderFormScreen({
  complaintId,
  partId,
}: ScreenParams['SpareOrderForm']): ReactElement {
  if (complaintId) {
    return <JobCardOrderForm complaintId={complaintId} />;
  }
  return partId ? (
    <PartOrderForm partId={partId} />
  ) : (
    <SpareOrderForm initialLines={[]} />
  );
}
