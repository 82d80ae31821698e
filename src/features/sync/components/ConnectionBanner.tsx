import {useRoute} from '@react-navigation/native';
import {findKey} from 'lodash-es';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import type {QueuedKind} from '../../../services/outbox';
import {
  AppText,
  Icon,
  Tappable,
  useRouter,
  useIsWide,
  type IconName,
} from '../../../shared';
import {Size, Spacing, Tones, type Tone} from '../../../theme';
import {useOnline} from '../hooks/useOnline';
import {usePendingItems} from '../hooks/usePendingItems';
import {FORM_SCREENS, formatQueueSummary} from '../sync.utils';

interface Notice {
  tone: Tone;
  icon: IconName;
  text: string;
  opensSync?: boolean;
}

const OFFLINE = {tone: 'amber', icon: 'cloud-offline-outline'} as const;

function useNotice(): Notice | undefined {
  const {t} = useTranslator();
  const screen = useRoute().name;
  const isOnline = useOnline();
  const items = usePendingItems();
  const formKind = findKey(FORM_SCREENS, name => name === screen) as
    QueuedKind | undefined;

  if (formKind || screen === 'Sync' || items.length === 0) {
    const text = t(formKind ? `sync.offline.${formKind}` : 'sync.offline');
    return isOnline ? undefined : {...OFFLINE, text};
  }
  const queue = {text: formatQueueSummary(items, t), opensSync: true};
  if (items.some(item => item.rejection)) {
    return {
      ...queue,
      tone: 'red',
      icon: isOnline ? 'alert-circle' : OFFLINE.icon,
    };
  }
  return isOnline
    ? {...queue, tone: 'blue', icon: 'sync'}
    : {
        ...queue,
        ...OFFLINE,
        text: t('sync.offlineWaiting', {count: items.length}),
      };
}

/** Shows the connection state and the queue size under every header. */
export function ConnectionBanner(): ReactElement | null {
  const router = useRouter();
  const isWide = useIsWide();
  const notice = useNotice();
  if (!notice) {
    return null;
  }
  const {ink, tint} = Tones[notice.tone];
  const bannerStyle = [
    styles.banner,
    isWide && styles.centred,
    {backgroundColor: tint},
  ];
  const content = (
    <>
      <Icon name={notice.icon} color={ink} />
      <AppText
        size="sm"
        color={ink}
        style={isWide ? styles.shrink : styles.fill}>
        {notice.text}
      </AppText>
    </>
  );

  return (
    <View aria-live="polite">
      {notice.opensSync ? (
        <Tappable
          style={[bannerStyle, styles.target]}
          onPress={() => router.openScreen('Sync')}>
          {content}
          <Icon name="chevron-forward" color={ink} />
        </Tappable>
      ) : (
        <View style={bannerStyle}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  centred: {justifyContent: 'center'},
  target: {minHeight: Size.touch},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
});
