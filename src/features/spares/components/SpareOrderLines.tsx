import {
  formatRupees,
  type SpareOrder,
  type SpareOrderLine,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  dotted,
  Fact,
  Panel,
  Summary,
  TableHead,
  TableRow,
  useIsWide,
  type TableColumn,
} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {formatLineAmount} from '../spares.utils';

interface SpareOrderLinesProps {
  order: SpareOrder;
}

export function SpareOrderLines({order}: SpareOrderLinesProps): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();
  const total = (
    <Fact strong label={t('spares.total')} value={formatRupees(order.total)} />
  );

  if (isWide) {
    const columns: TableColumn<SpareOrderLine>[] = [
      {title: t('catalog.part'), cell: line => line.name, flex: 3},
      {title: t('catalog.code'), cell: line => line.code, flex: 1.5},
      {title: t('common.quantity'), cell: line => line.qty, align: 'right'},
      {
        title: t('catalog.price'),
        cell: line => formatRupees(line.price),
        align: 'right',
      },
      {title: t('common.amount'), cell: formatLineAmount, align: 'right'},
    ];
    return (
      <View>
        <TableHead columns={columns} />
        {order.lines.map(line => (
          <TableRow key={line.partId} columns={columns} item={line} />
        ))}
        <View style={styles.tableTotal}>{total}</View>
      </View>
    );
  }
  return (
    <Panel>
      {order.lines.map(line => (
        <Summary
          key={line.partId}
          title={line.name}
          subtitle={dotted(
            line.code,
            `${line.qty} × ${formatRupees(line.price)}`,
          )}
          trailing={<AppText>{formatLineAmount(line)}</AppText>}
        />
      ))}
      <View style={styles.cardTotal}>{total}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tableTotal: {
    padding: Spacing.md,
    backgroundColor: Colors.surface,
    borderBottomWidth: 1,
    borderColor: Colors.line,
  },
  cardTotal: {
    paddingTop: Spacing.sm,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
});
