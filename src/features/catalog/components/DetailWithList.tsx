import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Column, useIsWide} from '../../../shared';
import {Spacing} from '../../../theme';

interface DetailWithListProps {
  detail: ReactNode;
  listTitle: ReactNode;
  renderList(header: ReactNode): ReactElement;
}

/** Renders `detail` beside the list on a desktop, and as the list's header on a phone. */
export function DetailWithList({
  detail,
  listTitle,
  renderList,
}: DetailWithListProps): ReactElement {
  if (useIsWide()) {
    return (
      <View style={styles.panes}>
        <ScrollView
          tabIndex={0}
          style={styles.detailPane}
          contentContainerStyle={styles.detail}>
          {detail}
        </ScrollView>
        {renderList(listTitle)}
      </View>
    );
  }
  return renderList(
    <Column gap="md">
      {detail}
      {listTitle}
    </Column>,
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  detailPane: {width: 420, flexGrow: 0, flexShrink: 0},
  detail: {gap: Spacing.md, padding: Spacing.lg, paddingRight: Spacing.sm},
});
