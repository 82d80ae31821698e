import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing, type Tone} from '../../../theme';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {Row} from '../layout/Flex';
import {AppText} from './AppText';
import {TintedIcon, type IconName} from './Icon';
import {Panel} from './Panel';

interface SummaryProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A badge, an amount or a button at the end of the line. */
  trailing?: ReactNode;
}

/** A record in one line: icon, title over subtitle, and something at the end. */
export function Summary({
  title,
  subtitle,
  icon,
  tone,
  trailing,
}: SummaryProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {icon && !hasLargeText && <TintedIcon name={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          <AppText bold>{title}</AppText>
          {subtitle ? (
            <AppText size="sm" soft>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Row>
  );
}

interface SummaryCardProps extends SummaryProps {
  onPress?(): void;
  selected?: boolean;
  children?: ReactNode;
}

export function SummaryCard({
  onPress,
  selected,
  children,
  ...summary
}: SummaryCardProps): ReactElement {
  return (
    <Panel onPress={onPress} selected={selected}>
      <Summary {...summary} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the end of the line drops below the words.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
    rowGap: Spacing.xs,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  largeText: {flexBasis: 200},
  trailing: {maxWidth: '100%', alignItems: 'flex-end', gap: Spacing.xs},
});
