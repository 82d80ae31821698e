import {
  formatRowLabel,
  RATE_LEVEL_LABELS,
  type FigureName,
  type ReportRow,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Badge, Panel, Row} from '../../../shared';
import {Spacing} from '../../../theme';
import type {OpenRecords} from '../hooks/useReport';
import {FigureLink} from './FigureLink';

interface RowHeadingProps {
  row: ReportRow;
}

export function RowHeading({row}: RowHeadingProps): ReactElement {
  const {language} = useTranslator();
  const {detail, rateLevel = 'normal'} = row;
  return (
    <View style={styles.heading}>
      <AppText bold>{formatRowLabel(row, language)}</AppText>
      <Row wrap>
        {detail ? (
          <AppText size="sm" soft>
            {detail}
          </AppText>
        ) : null}
        {rateLevel !== 'normal' && (
          <Badge
            tone={rateLevel === 'high' ? 'red' : 'gray'}
            label={RATE_LEVEL_LABELS[rateLevel][language]}
          />
        )}
      </Row>
    </View>
  );
}

interface ReportRowCardProps extends RowHeadingProps {
  figures: readonly FigureName[];
  onOpen: OpenRecords;
}

export function ReportRowCard({
  row,
  figures,
  onOpen,
}: ReportRowCardProps): ReactElement {
  return (
    <Panel>
      <RowHeading row={row} />
      <View style={styles.figures}>
        {figures.map(figure => (
          <View key={figure} style={styles.figure}>
            <FigureLink showsTitle figure={figure} row={row} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {maxWidth: '100%'},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.sm,
    rowGap: Spacing.xs,
  },
  figure: {minWidth: '30%', maxWidth: '100%', paddingRight: Spacing.xs},
});
