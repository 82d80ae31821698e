import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../i18n';
import {AppText, DESTINATIONS, Icon, outlineIcon, Tappable} from '../../shared';
import {Colors, Radius, Size, Spacing} from '../../theme';
import type {TabName} from './tabs';

export interface BarProps {
  tabs: TabName[];
  current: string | undefined;
  onOpen(tab: TabName): void;
}

function BottomBarView({tabs, current, onOpen}: BarProps): ReactElement {
  const {t} = useTranslator();
  const {bottom} = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: bottom}]}>
      {tabs.map(tab => {
        const open = tab === current;
        const color = open ? Colors.primary : Colors.textSoft;
        return (
          <Tappable
            key={tab}
            role="tab"
            aria-selected={open}
            onPress={() => onOpen(tab)}
            style={styles.tab}>
            {tab === 'Scan' ? (
              <View style={styles.scan}>
                <Icon name="scan-outline" size={26} color={Colors.onPrimary} />
              </View>
            ) : (
              <Icon
                name={open ? DESTINATIONS[tab].icon : outlineIcon(tab)}
                size={24}
                color={color}
              />
            )}
            <AppText
              size="xs"
              bold={open}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {t(`nav.${tab}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

export const BottomBar = memo(BottomBarView);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: Colors.surface,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
  // A long label takes room from its neighbours before it is cut.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  scan: {
    width: Size.control,
    height: Size.control,
    marginTop: -Spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Colors.primary,
    borderRadius: Radius.round,
  },
});
