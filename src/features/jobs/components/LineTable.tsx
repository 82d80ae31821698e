import {
  calculateLineAmount,
  formatRupees,
  type JobLine,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Badge,
  Column,
  dotted,
  Row,
  TableHead,
  TableRow,
  useIsWide,
  type TableColumn,
} from '../../../shared';
import {Colors, Spacing} from '../../../theme';

type Line = Pick<JobLine, 'description' | 'qty' | 'rate' | 'chargeable'> & {
  /** A part code or tax code. */
  code: string | null;
  listPrice?: number | null;
};

interface LineTableProps {
  lines: Line[];
  showsListPrice?: boolean;
  /** The totals, aligned under the amounts. */
  children: ReactElement;
}

function LineDescription({line}: {line: Line}): ReactElement {
  const {t} = useTranslator();
  return (
    <Row wrap style={styles.description}>
      <AppText style={styles.description}>{line.description}</AppText>
      {!line.chargeable && <Badge tone="green" label={t('jobs.free')} />}
    </Row>
  );
}

/** The lines of an estimate or invoice: a table on a desktop, stacked rows on a phone. */
export function LineTable({
  lines,
  showsListPrice,
  children,
}: LineTableProps): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();

  if (!isWide) {
    return (
      <Column gap="sm">
        {lines.map((line, index) => (
          <Row key={index} style={styles.stackedLine}>
            <Column grow>
              <LineDescription line={line} />
              <AppText size="sm" soft>
                {dotted(`${line.qty} × ${formatRupees(line.rate)}`, line.code)}
              </AppText>
            </Column>
            <AppText>{formatRupees(calculateLineAmount(line))}</AppText>
          </Row>
        ))}
        {children}
      </Column>
    );
  }

  const listPriceColumn: TableColumn<Line> = {
    title: t('jobs.listPrice'),
    cell: ({listPrice}) => (listPrice ? formatRupees(listPrice) : ''),
    align: 'right',
  };
  const columns: TableColumn<Line>[] = [
    {
      title: t('jobs.item'),
      cell: line => <LineDescription line={line} />,
      flex: 3,
    },
    {title: t('jobs.code'), cell: line => line.code, flex: 1.5},
    {title: t('jobs.qty'), cell: line => line.qty, align: 'right', flex: 0.5},
    {
      title: t('jobs.rate'),
      cell: line => formatRupees(line.rate),
      align: 'right',
    },
    ...(showsListPrice ? [listPriceColumn] : []),
    {
      title: t('common.amount'),
      cell: line => formatRupees(calculateLineAmount(line)),
      align: 'right',
    },
  ];
  return (
    <Column>
      {lines.length > 0 && <TableHead columns={columns} />}
      {lines.map((line, index) => (
        <TableRow key={index} columns={columns} item={line} />
      ))}
      <Column style={styles.totals}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  description: {maxWidth: '100%'},
  stackedLine: {
    paddingBottom: Spacing.sm,
    borderBottomWidth: 1,
    borderColor: Colors.line,
  },
  totals: {paddingHorizontal: Spacing.md, paddingTop: Spacing.md},
});
