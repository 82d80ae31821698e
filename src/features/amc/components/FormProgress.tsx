import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Column, Row} from '../../../shared';
import {Colors, Radius} from '../../../theme';

// The serial lookup is a separate screen, so `pump` is always complete.
const STEPS = ['pump', 'plan', 'customer', 'review'] as const;

interface FormProgressProps {
  currentStep: (typeof STEPS)[number];
}

export function FormProgress({currentStep}: FormProgressProps): ReactElement {
  const {t} = useTranslator();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t(`amc.step.${currentStep}`)}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={currentIndex + 1}
      gap="xs"
      style={styles.steps}>
      {STEPS.map((step, index) => (
        <Column key={step} grow gap="xs">
          <View
            style={[
              styles.bar,
              index < currentIndex && styles.complete,
              index === currentIndex && styles.current,
            ]}
          />
          <AppText
            size="xs"
            align="center"
            maxFontSizeMultiplier={1.2}
            bold={index === currentIndex}
            soft={index !== currentIndex}>
            {t(`amc.step.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: {alignItems: 'flex-start'},
  bar: {height: 4, backgroundColor: Colors.outline, borderRadius: Radius.round},
  complete: {backgroundColor: Colors.done},
  current: {backgroundColor: Colors.primary},
});
