import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Colors, Size, Spacing} from '../../../theme';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

export interface TableColumn<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /** Its share of the width; 1 unless given. */
  flex?: number;
  align?: 'right';
  bold?: boolean;
}

interface CellProps {
  column: Omit<TableColumn<never>, 'cell'>;
  heading?: boolean;
  children: ReactNode;
}

function Cell({
  column: {flex = 1, align, bold},
  heading,
  children,
}: CellProps): ReactElement {
  return (
    <View style={[styles.cell, align && styles.right, {flex}]}>
      {typeof children === 'string' || typeof children === 'number' ? (
        <AppText
          size={heading ? 'sm' : 'md'}
          bold={heading || bold}
          align={align}
          style={styles.text}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

interface TableHeadProps<Item> {
  columns: TableColumn<Item>[];
}

export function TableHead<Item>({columns}: TableHeadProps<Item>): ReactElement {
  return (
    <View style={[styles.row, styles.head]}>
      {columns.map((column, index) => (
        <Cell key={index} column={column} heading>
          {column.title}
        </Cell>
      ))}
    </View>
  );
}

interface TableRowProps<Item> extends TableHeadProps<Item> {
  item: Item;
  onPress?(): void;
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
}: TableRowProps<Item>): ReactElement {
  const cells = columns.map((column, index) => (
    <Cell key={index} column={column}>
      {column.cell(item)}
    </Cell>
  ));
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {cells}
    </Tappable>
  ) : (
    <View style={styles.row}>{cells}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.lg,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    backgroundColor: Colors.surface,
    borderBottomWidth: 1,
    borderColor: Colors.line,
  },
  head: {minHeight: 40, backgroundColor: Colors.sunken},
  cell: {alignItems: 'flex-start'},
  right: {alignItems: 'flex-end'},
  text: {maxWidth: '100%'},
});
