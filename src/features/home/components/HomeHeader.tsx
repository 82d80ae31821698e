import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {homeApi} from '../../../services/api/endpoints/home.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  BrandMark,
  Column,
  dotted,
  Row,
  useIsWide,
} from '../../../shared';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {InboxBell} from '../../inbox';
import {FigureStrip} from './FigureStrip';

export function HomeHeader(): ReactElement {
  const {t} = useWording();
  const {name, role, branch} = useProfile();
  const summary = useRecord(homeApi.getSummary, {}).data;
  const {top} = useSafeAreaInsets();
  const wide = useIsWide();
  const underStatusBar = useIsFocused() && !wide;

  return (
    <View style={[styles.header, !wide && {paddingTop: top}]}>
      {underStatusBar && <StatusBar barStyle="light-content" />}
      <View style={[styles.content, wide && styles.onDesktop]}>
        <Row gap="md">
          {!wide && (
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
