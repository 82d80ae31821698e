import {LEAD_WINDOW_DAYS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {amcApi} from '../../../services/api/endpoints/amc.api';
import {
  AppText,
  CallButton,
  dotted,
  RecordList,
  Row,
  Screen,
  SearchBox,
  useSearch,
} from '../../../shared';
import {LeadAction, LeadBadge, LeadCard} from '../components/LeadCard';

export function AmcLeadsScreen(): ReactElement {
  const {t} = useTranslator();
  const search = useSearch();
  const leads = usePages(amcApi.leads, {query: {q: search.q}});

  return (
    <Screen title={t('amc.leads')} layout="list">
      <RecordList
        rows={leads}
        keyOf={lead => lead.serial}
        controls={<SearchBox search={search} placeholder={t('amc.search')} />}
        header={
          <AppText size="sm" soft>
            {t('amc.leadsHint', {days: LEAD_WINDOW_DAYS})}
          </AppText>
        }
        card={lead => <LeadCard lead={lead} />}
        columns={[
          {
            title: t('common.customerName'),
            cell: lead => lead.customerName,
            bold: true,
          },
          {
            title: t('common.mobile'),
            cell: lead => (
              <Row wrap>
                <CallButton
                  name={lead.customerName}
                  number={lead.customerMobile}
                />
                <AppText>{lead.customerMobile}</AppText>
              </Row>
            ),
          },
          {
            title: t('amc.step.pump'),
            cell: lead => dotted(lead.modelName, lead.serial),
            flex: 1.5,
          },
          {
            title: t('common.status'),
            cell: lead => <LeadBadge lead={lead} />,
            flex: 1.2,
          },
          {title: '', cell: lead => <LeadAction lead={lead} />, align: 'right'},
        ]}
        filtered={search.q !== ''}
        empty={{
          icon: 'people-outline',
          title: t('amc.noLeads'),
          hint: t('amc.noLeadsHint'),
        }}
      />
    </Screen>
  );
}
