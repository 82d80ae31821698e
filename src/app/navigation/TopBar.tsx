import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../i18n';
import {
  AppText,
  BrandMark,
  Icon,
  outlineIcon,
  Row,
  Tappable,
} from '../../shared';
import {Colors, Radius, Size, Spacing} from '../../theme';
import type {BarProps} from './BottomBar';

const ROOM_FOR_ICONS = 1150;

function TopBarView({tabs, current, onOpen}: BarProps): ReactElement {
  const {t} = useTranslator();
  const {top} = useSafeAreaInsets();
  const withIcons = useWindowDimensions().width >= ROOM_FOR_ICONS;
  return (
    <View role="banner" style={[styles.bar, {paddingTop: top}]}>
      <Row spread wrap style={styles.content}>
        <Row gap="md">
          <View style={styles.mark}>
            <BrandMark size={30} />
          </View>
          <AppText size="xl" bold>
            {t('common.appName')}
          </AppText>
        </Row>
        <Row role="tablist" gap={withIcons ? 'sm' : 'xs'}>
          {tabs.map(tab => {
            const open = tab === current;
            const color = open ? Colors.onPrimary : Colors.text;
            return (
              <Tappable
                key={tab}
                role="tab"
                aria-selected={open}
                onPress={() => onOpen(tab)}
                style={[styles.link, open && styles.open]}>
                {withIcons && <Icon name={outlineIcon(tab)} color={color} />}
                <AppText bold color={color}>
                  {t(`nav.${tab}`)}
                </AppText>
              </Tappable>
            );
          })}
        </Row>
      </Row>
    </View>
  );
}

export const TopBar = memo(TopBarView);

const styles = StyleSheet.create({
  bar: {
    backgroundColor: Colors.surface,
    borderBottomWidth: 1,
    borderColor: Colors.line,
  },
  content: {
    width: '100%',
    maxWidth: Size.content,
    minHeight: Size.topBar - 1,
    alignSelf: 'center',
    alignContent: 'center',
    paddingHorizontal: Spacing.xxxl,
  },
  mark: {
    padding: 7,
    backgroundColor: Colors.primary,
    borderRadius: Radius.control,
  },
  link: {
    minHeight: Size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
  },
  open: {backgroundColor: Colors.primary},
});
