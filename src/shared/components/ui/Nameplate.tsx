import type {Model} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Colors, Spacing} from '../../../theme';
import {Column, Row} from '../layout/Flex';
import {AppText} from './AppText';

const FIELDS = ['hp', 'stage', 'phase'] as const satisfies (keyof Model)[];

interface NameplateProps {
  model: Record<(typeof FIELDS)[number], number>;
}

/** A model's HP, stage and phase in three columns. */
export function Nameplate({model}: NameplateProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Row style={styles.nameplate}>
      {FIELDS.map(name => (
        <Column grow key={name}>
          <AppText size="sm" soft align="center">
            {t(`common.${name}`)}
          </AppText>
          <AppText bold align="center">
            {model[name]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  nameplate: {
    paddingTop: Spacing.sm,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
});
