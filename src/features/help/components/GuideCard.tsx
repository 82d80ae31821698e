import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Column,
  DESTINATIONS,
  Icon,
  outlineIcon,
  Panel,
  Row,
  Summary,
  Tappable,
} from '../../../shared';
import {Colors, Radius, Size, Spacing} from '../../../theme';
import {GUIDE_DESTINATIONS, type Guide} from '../guides';

interface GuideCardProps {
  guide: Guide;
}

export function GuideCard({guide}: GuideCardProps): ReactElement {
  const {t} = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const destination = GUIDE_DESTINATIONS[guide];
  const steps = t(`help.${guide}.steps`).split('\n');

  return (
    <Panel>
      <Tappable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <Summary
          icon={outlineIcon(destination)}
          tone={DESTINATIONS[destination].tone}
          title={t(`help.${guide}.title`)}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color={Colors.textSoft}
            />
          }
        />
      </Tappable>
      {isExpanded && (
        <Column role="list" gap="md">
          {steps.map((step, index) => (
            <Row key={index} role="listitem" gap="md" style={styles.step}>
              <View style={styles.stepNumber}>
                <AppText size="sm" bold>
                  {index + 1}
                </AppText>
              </View>
              <Column grow>
                <AppText>{step}</AppText>
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: Size.touch, justifyContent: 'center'},
  step: {alignItems: 'flex-start'},
  stepNumber: {
    minWidth: Spacing.xxl,
    minHeight: Spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: Spacing.sm,
    backgroundColor: Colors.sunken,
    borderRadius: Radius.round,
  },
});
