import {useRoute} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../../i18n';
import {Colors, Spacing} from '../../../theme';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsWide} from '../../hooks/useIsWide';
import {TabNames, useRouter} from '../../navigation/useRouter';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {Row} from './Flex';

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  columnStyle: StyleProp<ViewStyle>;
}

export function ScreenHeader({
  title,
  actions,
  columnStyle,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const wide = useIsWide();
  const hasLargeText = useHasLargeText();
  const {top} = useSafeAreaInsets();
  const inBar = useContext(TabNames).inBar.includes(useRoute().name);

  return (
    <View style={wide ? styles.onDesktop : [styles.onPhone, {paddingTop: top}]}>
      <View style={columnStyle}>
        <View style={styles.line}>
          <Row
            gap="xs"
            style={[
              styles.title,
              hasLargeText && styles.largeTitle,
              !inBar && styles.withBack,
            ]}>
            {!inBar && (
              <IconButton
                icon="arrow-back"
                label={t('common.back')}
                onPress={router.goBack}
              />
            )}
            <AppText
              role="heading"
              size={wide ? 'xl' : 'lg'}
              bold
              style={styles.shrink}>
              {title}
            </AppText>
          </Row>
          {actions ? (
            <Row wrap gap="xs" style={styles.shrink}>
              {actions}
            </Row>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  onPhone: {
    backgroundColor: Colors.surface,
    borderBottomWidth: 1,
    borderColor: Colors.line,
  },
  onDesktop: {paddingTop: Spacing.sm},
  line: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
  },
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  largeTitle: {flexBasis: 'auto'},
  withBack: {marginLeft: -Spacing.md},
  shrink: {flexShrink: 1},
});
