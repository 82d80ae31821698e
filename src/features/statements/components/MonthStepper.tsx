import {addMonths, dayInIndia, daysOfMonth, toMonth} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Column, IconButton, Row, useRouter} from '../../../shared';

interface MonthStepperProps {
  month: string;
}

/** Changes the screen's `month` param, up to the current month. */
export function MonthStepper({month}: MonthStepperProps): ReactElement {
  const {t, monthText} = useTranslator();
  const router = useRouter();

  function shiftMonth(offset: number): void {
    router.setParams({
      month: toMonth(addMonths(daysOfMonth(month).from, offset)),
    });
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('statements.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <Column grow>
        <AppText aria-live="polite" size="lg" bold align="center">
          {monthText(month)}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('statements.nextMonth')}
        disabled={month >= toMonth(dayInIndia(new Date()))}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({stepper: {maxWidth: 400}});
