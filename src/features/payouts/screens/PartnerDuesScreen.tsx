import {formatRupees, type PartnerDue} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {payoutsApi} from '../../../services/api/endpoints/payouts.api';
import {
  AppText,
  Button,
  Checkbox,
  Column,
  dotted,
  Panel,
  RecordList,
  Row,
  Screen,
  SearchBox,
  Summary,
  Tappable,
  useRouter,
  useSearch,
  useSelection,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {PaymentBar} from '../components/PaymentBar';
import {SelectAllButton} from '../components/SelectAllButton';

/** A negative net amount is carried forward until new payouts cover it. */
function isPayable(due: PartnerDue): boolean {
  return due.amount >= 0;
}

interface PartnerDuesScreenProps {
  branchId: string | undefined;
  filters: ReactNode;
}

export function PartnerDuesScreen({
  branchId,
  filters,
}: PartnerDuesScreenProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const query = {q: search.q, branchId};
  const dues = usePages(payoutsApi.dueByPartner, {query});
  const selection = useSelection(
    dues.data?.filter(isPayable) ?? [],
    due => due.partnerId,
  );

  function openPartner({partnerId}: PartnerDue): void {
    router.openScreen('Payouts', {partnerId, status: 'due'});
  }

  function formatPayoutCount(due: PartnerDue): string {
    return t('payouts.payoutCount', {count: due.ids.length});
  }

  function renderCheckbox(due: PartnerDue): ReactElement {
    return (
      <Checkbox
        label={due.partnerName}
        checked={selection.isSelected(due)}
        disabled={!isPayable(due)}
        onPress={() => selection.toggleItem(due)}
      />
    );
  }

  return (
    <Screen
      title={t('nav.Payouts')}
      layout="list"
      actions={
        <>
          <ExportButton
            name="payouts"
            request={{query: {...query, status: 'due'}}}
          />
          <SelectAllButton
            selection={selection}
            hasMore={dues.hasMore}
            loadAllItems={dues.loadAllItems}
          />
        </>
      }
      footer={
        selection.selectableCount > 0 && (
          <PaymentBar
            selectedRows={selection.selectedItems}
            onPaid={selection.clearSelection}
          />
        )
      }>
      <RecordList
        rows={dues}
        keyOf={due => due.partnerId}
        controls={
          <>
            <SearchBox
              search={search}
              placeholder={t('payouts.searchPartners')}
            />
            {filters}
          </>
        }
        card={due => (
          <Panel>
            <Row gap="xs">
              {renderCheckbox(due)}
              <Column grow>
                <Tappable onPress={() => openPartner(due)}>
                  <Summary
                    title={due.partnerName}
                    subtitle={dotted(due.branchName, formatPayoutCount(due))}
                    trailing={
                      <AppText bold>{formatRupees(due.amount)}</AppText>
                    }
                  />
                </Tappable>
              </Column>
            </Row>
          </Panel>
        )}
        columns={[
          {title: '', cell: renderCheckbox, flex: 0.3},
          {
            title: t('payouts.partner'),
            cell: due => due.partnerName,
            bold: true,
            flex: 2,
          },
          {
            title: t('common.branch'),
            cell: due => dotted(due.branchName, t(`common.role.${due.role}`)),
            flex: 2,
          },
          {
            title: '',
            cell: due => (
              <Button
                kind="plain"
                label={formatPayoutCount(due)}
                onPress={() => openPartner(due)}
              />
            ),
          },
          {
            title: t('payouts.status.due'),
            cell: due => formatRupees(due.amount),
            align: 'right',
            bold: true,
          },
        ]}
        filtered={Boolean(search.q || branchId)}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'green',
          title: t('payouts.nothingDue'),
          hint: t('payouts.noPayoutsHint'),
        }}
      />
    </Screen>
  );
}
