import {listCorrections, type Correction, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {amcApi} from '../../../services/api/endpoints/amc.api';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {BlankState, LoadFirst, Screen, useRouter} from '../../../shared';
import {AddSaleForm} from '../components/AddSaleForm';
import {ChangeWarrantyForm} from '../components/ChangeWarrantyForm';
import {EditSaleForm} from '../components/EditSaleForm';
import {ReasonOnlyForm} from '../components/ReasonOnlyForm';
import {ReplacePumpForm} from '../components/ReplacePumpForm';
import {TransferWarrantyForm} from '../components/TransferWarrantyForm';

/** Returns null if `correction`, which may come from a URL, is not valid for `pump`. */
function renderForm(correction: Correction, pump: Pump): ReactElement | null {
  if (!listCorrections(pump).includes(correction)) {
    return null;
  }
  const {sale, warranty, amc} = pump;
  switch (correction) {
    case 'addSale':
      return <AddSaleForm pump={pump} />;
    case 'editSale':
      return sale && <EditSaleForm pump={pump} sale={sale} />;
    case 'reverseSale':
      return (
        sale && (
          <ReasonOnlyForm
            pump={pump}
            correction={correction}
            recordId={sale.id}
            sendRequest={correctionsApi.reverseSale}
          />
        )
      );
    case 'changeWarranty':
      return warranty && <ChangeWarrantyForm pump={pump} warranty={warranty} />;
    case 'transferWarranty':
      return (
        warranty && (
          <TransferWarrantyForm pump={pump} warrantyId={warranty.id} />
        )
      );
    case 'voidWarranty':
      return (
        warranty && (
          <ReasonOnlyForm
            pump={pump}
            correction={correction}
            recordId={warranty.id}
            sendRequest={correctionsApi.voidWarranty}
          />
        )
      );
    case 'replacePump':
      return <ReplacePumpForm pump={pump} />;
    case 'cancelAmc':
      return (
        amc && (
          <ReasonOnlyForm
            pump={pump}
            correction={correction}
            recordId={amc.id}
            sendRequest={amcApi.cancel}
          />
        )
      );
    case 'dispatch':
      return null;
  }
}

export function CorrectionFormScreen({
  serial,
  correction,
}: ScreenParams['CorrectionForm']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const lookup = useRecord(pumpsApi.get, {params: {serial}}, {once: true});
  const title = t('pumps.action.correct');

  return (
    <LoadFirst title={title} source={lookup}>
      {pump =>
        renderForm(correction, pump) ?? (
          <Screen title={title} layout="form">
            <BlankState
              icon="information-circle-outline"
              title={t('corrections.unavailable')}
              action={{
                label: t('pumps.open'),
                onPress: () => router.replaceScreen('Pump', {serial}),
              }}
            />
          </Screen>
        )
      }
    </LoadFirst>
  );
}
