import {formatCount, type ImportResult} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator, type Translate} from '../../../i18n';
import {AppText, Callout, Column} from '../../../shared';
import {Radius, Spacing, Tones} from '../../../theme';
import {OUTCOME_TONES} from '../imports.utils';

interface ImportSummaryProps {
  result: ImportResult;
  isImported: boolean;
}

const OUTCOMES = ['created', 'updated', 'unchanged', 'refused'] as const;

function formatNotes(
  {sheet, specColumns, ignoredColumns, ignoredRowCount}: ImportResult,
  t: Translate,
): string {
  return [
    sheet && t('imports.sheetRead', {sheet}),
    specColumns && t('imports.specColumns', {columns: specColumns.join(', ')}),
    ignoredColumns &&
      t('imports.ignoredColumns', {columns: ignoredColumns.join(', ')}),
    ignoredRowCount &&
      t('imports.ignoredRows', {rows: formatCount(ignoredRowCount)}),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ImportSummary({
  result,
  isImported,
}: ImportSummaryProps): ReactElement {
  const {t} = useTranslator();
  const notes = formatNotes(result, t);
  const hasChanges = result.created + result.updated > 0;

  return (
    <>
      {isImported ? (
        <Callout
          tone="green"
          icon="checkmark-circle"
          title={t('imports.imported')}
        />
      ) : (
        <Column>
          <AppText role="heading" aria-level={2} size="lg" bold>
            {t('imports.preview')}
          </AppText>
          <AppText size="sm" soft>
            {t(hasChanges ? 'imports.previewHint' : 'imports.nothingToImport')}
          </AppText>
        </Column>
      )}
      <View style={styles.counts}>
        {OUTCOMES.map(outcome => {
          const count = result[outcome] ?? 0;
          const {ink, tint} =
            Tones[count > 0 ? OUTCOME_TONES[outcome] : 'gray'];
          return (
            <View
              key={outcome}
              accessible
              testID={`import-${outcome}`}
              style={[styles.count, {backgroundColor: tint}]}>
              <AppText size="xxl" bold color={ink}>
                {formatCount(count)}
              </AppText>
              <AppText size="sm" color={ink}>
                {t(`imports.${outcome}`)}
              </AppText>
            </View>
          );
        })}
      </View>
      {notes ? (
        <Callout
          tone="blue"
          icon="information-circle-outline"
          message={notes}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
  count: {
    flexGrow: 1,
    flexBasis: 136,
    padding: Spacing.md,
    borderRadius: Radius.card,
  },
});
