import type {Pump} from '@pumpsetu/domain';
import {compact} from 'lodash-es';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {
  Checkbox,
  CheckboxIcon,
  dotted,
  Icon,
  RecordList,
  SummaryCard,
  Tappable,
  useRouter,
  type BlankStateProps,
  type LoadingRows,
  type Selection,
  type TableColumn,
} from '../../../shared';
import {Colors} from '../../../theme';
import {PumpBadge} from './PumpBadge';

interface PumpListProps {
  rows: LoadingRows<Pump>;
  /** Adds each pump's dealer and holder, and its status on a card. */
  showsParties?: boolean;
  /** When set, rows are selected instead of opened. */
  selection?: Selection<Pump>;
  controls: ReactNode;
  header?: ReactNode;
  empty: BlankStateProps;
  filtered: boolean;
}

export function PumpList({
  showsParties,
  selection,
  ...listProps
}: PumpListProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();

  function renderCard(
    pump: Pump,
    onPress: (() => void) | undefined,
  ): ReactElement {
    const subtitle = dotted(
      pump.model.name,
      showsParties && dotted(pump.dealerName, pump.holder?.name),
    );
    if (!selection) {
      return (
        <SummaryCard
          title={pump.serial}
          subtitle={subtitle}
          trailing={
            showsParties ? (
              <PumpBadge pump={pump} />
            ) : (
              <Icon name="chevron-forward" color={Colors.textSoft} />
            )
          }
          onPress={onPress}
        />
      );
    }
    const isSelected = selection.isSelected(pump);
    return (
      <Tappable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => selection.toggleItem(pump)}>
        <SummaryCard
          title={pump.serial}
          subtitle={subtitle}
          selected={isSelected}
          trailing={<CheckboxIcon checked={isSelected} />}
        />
      </Tappable>
    );
  }

  const columns = compact<TableColumn<Pump>>([
    selection && {
      title: '',
      flex: 0.4,
      cell: pump => (
        <Checkbox
          label={pump.serial}
          checked={selection.isSelected(pump)}
          onPress={() => selection.toggleItem(pump)}
        />
      ),
    },
    {
      title: t('common.serial'),
      cell: pump => pump.serial,
      bold: true,
      flex: 1.2,
    },
    {title: t('common.model'), cell: pump => pump.model.name, flex: 2},
    showsParties && {
      title: t('common.role.dealer'),
      cell: pump => pump.dealerName,
      flex: 1.5,
    },
    showsParties && {
      title: t('common.role.customer'),
      cell: ({holder}) => dotted(holder?.name, holder?.mobile),
      flex: 2,
    },
    {title: t('pumps.mfgDate'), cell: pump => dayText(pump.mfgDate)},
    {
      title: t('common.status'),
      cell: pump => <PumpBadge pump={pump} />,
      flex: 1.2,
    },
  ]);

  return (
    <RecordList
      {...listProps}
      keyOf={pump => pump.serial}
      card={renderCard}
      columns={columns}
      onOpen={
        selection
          ? undefined
          : ({serial}) => router.openScreen('Pump', {serial})
      }
    />
  );
}
