import {addDays, MAX_PAGE_SIZE} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {amcApi, amcPlansApi} from '../../../services/api/endpoints/amc.api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {Button, Callout, LoadFirst, Screen, useRouter} from '../../../shared';
import {PumpCard} from '../../pumps';
import {AmcWizard} from '../components/AmcWizard';
import type {AmcFormData} from '../hooks/useAmcForm';

/** Why no contract can be created for `pump` now, or null if one can. */
function useBlockingReason({pump, plans}: AmcFormData): string | null {
  const {t, dayText, problemText} = useTranslator();
  if (pump.replacedBy) {
    return problemText({
      code: 'pump_replaced',
      details: {serial: pump.replacedBy},
    });
  }
  if (pump.amc?.status === 'active') {
    return t('amc.alreadyActive', {day: dayText(addDays(pump.amc.endDate, 1))});
  }
  return plans.length === 0 ? t('amc.noPlansOnSale') : null;
}

function LoadedAmcForm(data: AmcFormData): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const blockingReason = useBlockingReason(data);
  return blockingReason ? (
    <Screen
      title={t('amc.create')}
      layout="form"
      footer={
        <Button
          label={t('pumps.scanAnother')}
          onPress={() => router.replaceScreen('ScanFor', {purpose: 'amc'})}
        />
      }>
      <PumpCard pump={data.pump} />
      <Callout
        tone="amber"
        icon="alert-circle-outline"
        message={blockingReason}
      />
    </Screen>
  ) : (
    <AmcWizard {...data} />
  );
}

export function AmcFormScreen({serial}: ScreenParams['AmcForm']): ReactElement {
  const {t} = useTranslator();
  const pump = useRecord(pumpsApi.get, {params: {serial}}, {once: true});
  const leads = useRecord(amcApi.leads, {query: {q: serial}}, {once: true});
  const plans = useRecord(
    amcPlansApi.list,
    {query: {size: MAX_PAGE_SIZE}},
    {once: true},
  );
  const sources = [pump, leads, plans];

  const data = pump.data &&
    leads.data &&
    plans.data && {
      pump: pump.data,
      plans: plans.data.items,
      lead: leads.data.items.find(lead => lead.serial === serial),
    };

  return (
    <LoadFirst
      title={t('amc.create')}
      source={{
        data,
        error: pump.error ?? leads.error ?? plans.error,
        updatedAt: pump.updatedAt,
        reload: () => Promise.all(sources.map(source => source.reload())),
      }}>
      {loadedData => <LoadedAmcForm {...loadedData} />}
    </LoadFirst>
  );
}
