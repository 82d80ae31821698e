import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, IconButton, useRouter} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';

const MAX_BADGE_COUNT = 99;

interface InboxBellProps {
  unreadCount: number;
}

/** For Home's crimson header. */
export function InboxBell({unreadCount}: InboxBellProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={
          unreadCount > 0
            ? t('inbox.withUnread', {unread: unreadCount})
            : t('nav.Inbox')
        }
        color={Colors.onPrimary}
        background={Colors.onPrimaryTint}
        onPress={() => router.openScreen('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            size="xs"
            bold
            color={Colors.primary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    backgroundColor: Colors.surface,
    borderRadius: Radius.round,
    pointerEvents: 'none',
  },
});
