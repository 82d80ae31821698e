import {
  FIGURES,
  formatFigure,
  type FigureName,
  type FigureValues,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Panel, useIsWide} from '../../../shared';
import {Spacing} from '../../../theme';
import type {OpenRecords} from '../hooks/useReport';

interface ReportTotalsProps {
  figures: readonly FigureName[];
  totals: FigureValues;
  onOpen: OpenRecords;
}

export function ReportTotals({
  figures,
  totals,
  onOpen,
}: ReportTotalsProps): ReactElement {
  const {language} = useTranslator();
  const isWide = useIsWide();
  return (
    <View style={styles.tiles}>
      {figures.map(figure => (
        <Panel
          key={figure}
          style={styles.tile}
          onPress={totals[figure] ? () => onOpen(figure) : undefined}>
          <AppText size={isWide ? 'sm' : 'xs'} soft>
            {FIGURES[figure][language]}
          </AppText>
          <AppText size={isWide ? 'xxl' : 'lg'} bold>
            {formatFigure(figure, totals[figure])}
          </AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
  tile: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    gap: 0,
    paddingVertical: Spacing.sm,
  },
});
