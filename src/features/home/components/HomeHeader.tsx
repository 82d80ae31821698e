import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {homeApi} from '../../../services/api/endpoints/home.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  BrandMark,
  Column,
  dotted,
  Row,
  useHasLargeText,
  useIsWide,
} from '../../../shared';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {InboxBell} from '../../inbox';
import {FigureStrip} from './FigureStrip';

/** Calls `useIsFocused` on its own, so that navigation does not re-render the header. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

export function HomeHeader(): ReactElement {
  const {t} = useTranslator();
  const {name, role, branch} = useProfile();
  const summary = useRecord(homeApi.getSummary, {}).data;
  const {top} = useSafeAreaInsets();
  const wide = useIsWide();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.header, !wide && {paddingTop: top}]}>
      {!wide && <LightStatusBar />}
      <View style={[styles.content, wide && styles.onDesktop]}>
        <Row gap="md">
          {!wide && !hasLargeText && (
            <View style={styles.mark}>
              <BrandMark size={28} />
            </View>
          )}
          <Column grow>
            <AppText
              role="heading"
              size="xl"
              bold
              color={Colors.onPrimary}
              maxFontSizeMultiplier={1.4}
              numberOfLines={2}>
              {name}
            </AppText>
            <AppText size="sm" color={Colors.onPrimary}>
              {dotted(t(`common.role.${role}`), branch.name)}
            </AppText>
          </Column>
          <InboxBell unreadCount={summary?.unreadCount ?? 0} />
        </Row>
        {role !== 'customer' && <FigureStrip figures={summary?.figures} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: Colors.primary},
  content: {
    width: '100%',
    maxWidth: Size.content,
    alignSelf: 'center',
    gap: Spacing.lg,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xl,
  },
  onDesktop: {paddingHorizontal: Spacing.xxxl},
  mark: {
    padding: Spacing.sm,
    backgroundColor: Colors.onPrimaryTint,
    borderRadius: Radius.control,
  },
});
