import {can, canTransition, type Complaint} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  Column,
  Icon,
  Panel,
  Row,
  SummaryCard,
  Timeline,
  useRouter,
} from '../../../shared';
import {Colors} from '../../../theme';
import {InvoicePdfButton} from '../../documents';
import {InvoiceCard} from '../../invoices';
import {EstimatePanel} from '../../jobs';
import {PhotoStrip} from '../../media';
import {FAULT_ICONS} from '../complaints.utils';
import {buildTimelineSteps} from '../timelineSteps';
import {CancelButton} from './CancelButton';
import {ComplaintBadge} from './ComplaintBadge';
import {CustomerCard, StationCard} from './ContactCards';
import {OverdueBadge} from './OverdueBadge';
import {ProgressCallout} from './ProgressCallout';
import {RatingPanel} from './RatingPanel';

interface ComplaintDetailsProps {
  complaint: Complaint;
  /** Puts the estimate, invoice and timeline in a second column. */
  hasTwoColumns: boolean;
}

export function ComplaintDetails({
  complaint,
  hasTwoColumns,
}: ComplaintDetailsProps): ReactElement {
  const translator = useTranslator();
  const {t} = translator;
  const router = useRouter();
  const {role} = useProfile();
  const {serial, category, jobCard, invoice} = complaint;
  const timeline = (
    <Panel>
      <Timeline steps={buildTimelineSteps(translator, complaint)} />
    </Panel>
  );
  // Customers and dealers follow progress: they get the timeline first, and no drafts.
  const isStaff = can(role, 'readJobInternals');
  const isShown = ({status}: {status: string}): boolean =>
    isStaff || (status !== 'draft' && status !== 'rejected');

  return (
    <Column gap="md" style={hasTwoColumns && styles.columns}>
      <Column gap="md" grow={hasTwoColumns}>
        <Row wrap gap="xs">
          <ComplaintBadge complaint={complaint} />
          <OverdueBadge complaint={complaint} />
        </Row>
        <ProgressCallout complaint={complaint} />
        {complaint.status === 'closed' && <RatingPanel complaint={complaint} />}
        {role !== 'customer' && <CustomerCard complaint={complaint} />}
        {role !== 'ss' && <StationCard complaint={complaint} />}
        {!isStaff && timeline}
        <SummaryCard
          icon={FAULT_ICONS[category]}
          tone="red"
          title={t(`complaints.category.${category}`)}
          subtitle={complaint.description}>
          <PhotoStrip urls={complaint.photoUrls} />
        </SummaryCard>
        <SummaryCard
          icon="water-outline"
          tone="blue"
          title={complaint.modelName}
          subtitle={serial}
          trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
          onPress={() => router.openScreen('Pump', {serial})}
        />
      </Column>
      <Column gap="md" grow={hasTwoColumns}>
        {invoice && isShown(invoice) && (
          <InvoiceCard
            invoice={invoice}
            subtitle={t(`jobs.paidBy.${invoice.payer}`)}
          />
        )}
        {invoice && <InvoicePdfButton invoice={invoice} />}
        {jobCard && isShown(jobCard) && <EstimatePanel jobCard={jobCard} />}
        {isStaff && timeline}
        {canTransition(complaint, 'cancel') && (
          <CancelButton complaint={complaint} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}});
