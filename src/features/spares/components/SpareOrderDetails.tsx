import type {SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  AppText,
  CallButton,
  Callout,
  Column,
  dotted,
  Fact,
  Icon,
  Panel,
  Row,
  SummaryCard,
  Timeline,
  useRouter,
} from '../../../shared';
import {Colors} from '../../../theme';
import {buildTimelineSteps} from '../spares.utils';
import {SpareOrderBadge} from './SpareOrderBadge';
import {SpareOrderLines} from './SpareOrderLines';

interface SpareOrderDetailsProps {
  order: SpareOrder;
}

export function SpareOrderDetails({
  order,
}: SpareOrderDetailsProps): ReactElement {
  const i18n = useTranslator();
  const {t} = i18n;
  const router = useRouter();
  const isOwnOrder = useProfile().id === order.ssId;
  const isRejected = order.status === 'rejected';
  const {complaintId, complaintNumber} = order;

  return (
    <>
      <Row wrap spread>
        <AppText role="heading" aria-level={2} size="xl" bold selectable>
          {order.number}
        </AppText>
        <SpareOrderBadge status={order.status} />
      </Row>
      {order.remark ? (
        <Callout
          tone={isRejected ? 'red' : 'blue'}
          icon={isRejected ? 'alert-circle' : 'chatbubble-outline'}
          message={`${t('common.role.ho')}: ${order.remark}`}
        />
      ) : null}
      {order.docketNo ? (
        <Panel>
          <Fact strong label={t('spares.docketNo')} value={order.docketNo} />
          <Fact label={t('spares.carrier')} value={order.carrier} />
        </Panel>
      ) : null}
      {!isOwnOrder && (
        <SummaryCard
          icon="storefront-outline"
          title={order.ssName}
          subtitle={dotted(order.ssMobile, order.ssAddress)}
          trailing={<CallButton name={order.ssName} number={order.ssMobile} />}
        />
      )}
      <SpareOrderLines order={order} />
      {order.note ? (
        <Column>
          <AppText size="sm" soft>
            {t('spares.note')}
          </AppText>
          <AppText selectable>{order.note}</AppText>
        </Column>
      ) : null}
      {complaintId && complaintNumber ? (
        <SummaryCard
          icon="construct-outline"
          tone="red"
          title={t('spares.forComplaint', {number: complaintNumber})}
          trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
          onPress={() => router.openScreen('Complaint', {id: complaintId})}
        />
      ) : null}
      <Panel>
        <Timeline steps={buildTimelineSteps(order, i18n)} />
      </Panel>
    </>
  );
}
