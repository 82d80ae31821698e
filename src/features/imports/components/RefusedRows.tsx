import type {ImportError, ImportResult} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Button,
  Column,
  SectionTitle,
  SummaryCard,
  TableHead,
  TableRow,
  useIsWide,
  type Action,
  type TableColumn,
} from '../../../shared';

interface RefusedRowsProps {
  result: ImportResult;
  download: Action;
}

const MAX_VISIBLE_ERRORS = 50;

export function RefusedRows({
  result: {errors},
  download,
}: RefusedRowsProps): ReactElement | null {
  const {t} = useTranslator();
  const isWide = useIsWide();
  if (errors.length === 0) {
    return null;
  }
  const visibleErrors = errors.slice(0, MAX_VISIBLE_ERRORS);
  const columns: TableColumn<ImportError>[] = [
    {title: t('imports.row'), cell: error => error.row, bold: true},
    {title: t('imports.column'), cell: formatColumn, flex: 2},
    {title: t('imports.value'), cell: error => error.value, flex: 2.5},
    {title: t('common.reason'), cell: error => error.message, flex: 4.5},
  ];

  return (
    <>
      <SectionTitle title={t('imports.refusedRows')} />
      <AppText size="sm" soft>
        {t('imports.refusedHint')}
      </AppText>
      <Button
        kind="outline"
        icon="download-outline"
        label={t('imports.downloadRefused')}
        busy={download.busy}
        onPress={download.run}
      />
      {isWide ? (
        <Column>
          <TableHead columns={columns} />
          {visibleErrors.map((error, index) => (
            <TableRow key={index} columns={columns} item={error} />
          ))}
        </Column>
      ) : (
        visibleErrors.map((error, index) => (
          <SummaryCard
            key={index}
            icon="alert-circle-outline"
            tone="red"
            title={`${t('imports.rowNumber', {row: error.row ?? ''})} · ${formatColumn(error)}`}
            subtitle={error.value}>
            <AppText size="sm">{error.message}</AppText>
          </SummaryCard>
        ))
      )}
      {errors.length > MAX_VISIBLE_ERRORS && (
        <AppText size="sm" soft align="center">
          {t('imports.restInDownload')}
        </AppText>
      )}
    </>
  );
}

function formatColumn({column, columnLetter}: ImportError): string {
  return column === columnLetter ? `${column}` : `${column} (${columnLetter})`;
}
