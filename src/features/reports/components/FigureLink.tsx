import {
  FIGURES,
  formatFigure,
  formatRowLabel,
  type FigureName,
  type ReportRow,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Tappable} from '../../../shared';
import {Colors, Size, Tones} from '../../../theme';
import type {OpenRecords} from '../hooks/useReport';

interface FigureLinkProps {
  figure: FigureName;
  row: ReportRow;
  /** Shows the figure's title above its value, for use outside a table. */
  showsTitle?: boolean;
  onOpen: OpenRecords;
}

/** One value of a row. It opens its records unless it is 0 or null. */
export function FigureLink({
  figure,
  row,
  showsTitle,
  onOpen,
}: FigureLinkProps): ReactElement {
  const {language} = useTranslator();
  const value = row.values[figure];
  const title = FIGURES[figure][language];
  const text = formatFigure(figure, value);
  const style = [styles.target, !showsTitle && styles.tableCell];
  const content = (
    <>
      {showsTitle && (
        <AppText size="xs" soft>
          {title}
        </AppText>
      )}
      <AppText
        bold={Boolean(value)}
        color={value ? Tones.blue.ink : Colors.textSoft}>
        {text}
      </AppText>
    </>
  );

  return value ? (
    <Tappable
      aria-label={`${formatRowLabel(row, language)}, ${title}: ${text}`}
      onPress={() => onOpen(figure, row)}
      style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    justifyContent: 'center',
  },
  tableCell: {alignItems: 'flex-end'},
});
