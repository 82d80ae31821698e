import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Colors, Size, Spacing} from '../../../theme';
import {useIsWide} from '../../hooks/useIsWide';
import {useIsTab, useScreenTitle} from '../../navigation/useRouter';
import {QueryRefreshControl} from './QueryRefreshControl';
import {ScreenHeader} from './ScreenHeader';

/** What the app shows under every screen's header, such as the connection. */
export const ScreenNotice = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  /** Buttons or a badge at the end of the header. */
  actions?: ReactNode;
  /** Stands in place of the usual header. */
  header?: ReactNode;
  /** Sets the column's width. `list` and `pane` leave scrolling to their child. */
  layout?: 'list' | 'pane' | 'page' | 'reading' | 'form';
  /** Fixed at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. In the `list` layout, RecordList provides it instead. */
  refreshable?: boolean;
  children: ReactNode;
}

const WIDTHS = {
  list: Size.content,
  pane: Size.reading,
  page: Size.content,
  reading: Size.reading,
  form: Size.form,
};

export function Screen({
  title,
  actions,
  header,
  layout = 'reading',
  footer,
  refreshable,
  children,
}: ScreenProps): ReactElement {
  const notice = useContext(ScreenNotice);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabBar = useIsTab() && !wide;
  const column = [
    styles.column,
    {maxWidth: WIDTHS[layout]},
    wide && styles.gutter,
  ];
  const clearOfEdges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  // KeyboardAvoidingView ignores the top bar above its parent, and the keyboard covers the bottom inset.
  const topBarHeight = wide ? Size.topBar + insets.top : 0;
  const keyboardOffset = topBarHeight - clearOfEdges.paddingBottom;
  useScreenTitle(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}>
      <View role="main" style={[styles.fill, clearOfEdges]}>
        {header ?? (
          <ScreenHeader title={title} actions={actions} columnStyle={column} />
        )}
        {notice}
        {layout === 'list' || layout === 'pane' ? (
          <View style={[styles.fill, column]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable ? <QueryRefreshControl /> : undefined}
            contentContainerStyle={column}>
            <View style={styles.body}>{children}</View>
          </ScrollView>
        )}
        {footer ? (
          <View style={styles.foot}>
            <View style={column}>
              <View style={styles.footer}>{footer}</View>
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: Colors.page},
  fill: {flex: 1},
  column: {width: '100%', marginHorizontal: 'auto'},
  gutter: {paddingHorizontal: Spacing.lg},
  body: {gap: Spacing.md, padding: Spacing.lg, paddingBottom: Spacing.xxl},
  foot: {
    backgroundColor: Colors.surface,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
