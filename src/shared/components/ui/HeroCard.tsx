import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Colors, Radius, Spacing} from '../../../theme';
import {Row} from '../layout/Flex';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface HeroCardProps {
  label: string;
  value: string;
  caption?: string;
  action?: ButtonProps;
}

/** A screen's main figure, such as a balance, on the brand colour. */
export function HeroCard({
  label,
  value,
  caption,
  action,
}: HeroCardProps): ReactElement {
  return (
    <Row wrap style={styles.card}>
      <View style={styles.text}>
        <AppText size="sm" color={Colors.onPrimary}>
          {label}
        </AppText>
        <AppText size="xxxl" bold color={Colors.onPrimary}>
          {value}
        </AppText>
        {caption ? (
          <AppText size="sm" color={Colors.onPrimary}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {action && <Button kind="outline" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: Spacing.lg,
    backgroundColor: Colors.primary,
    borderRadius: Radius.card,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
