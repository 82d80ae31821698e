import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  Button,
  ButtonBar,
  Column,
  Screen,
  SummaryCard,
  useRouter,
  useIsWide,
  WhenLoaded,
} from '../../../shared';
import {PumpDetails} from '../components/PumpDetails';
import {PumpHistory} from '../components/PumpHistory';
import {
  isUnknownSerialError,
  SerialNotFound,
} from '../components/SerialNotFound';
import {usePump} from '../hooks/usePump';
import {usePumpButtons} from '../hooks/usePumpButtons';

export function PumpScreen({serial}: ScreenParams['Pump']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const lookup = usePump(serial);
  const [mainButton, ...otherButtons] = usePumpButtons(serial, lookup);
  const modelId = lookup.data?.modelId;

  if (isUnknownSerialError(lookup.error)) {
    return (
      <Screen title={t('pumps.title')}>
        <SerialNotFound
          serial={serial}
          onScanAnother={() => router.openScreen('Scan')}
        />
      </Screen>
    );
  }

  // A phone's footer has room for the main button only.
  const secondaryButtons = otherButtons.map(button => (
    <Button key={button.label} kind="outline" {...button} />
  ));
  return (
    <Screen
      refreshable
      title={t('pumps.title')}
      layout="page"
      actions={
        modelId && (
          <Button
            kind="plain"
            label={t('pumps.modelDetails')}
            onPress={() => router.openScreen('Model', {id: modelId})}
          />
        )
      }
      footer={
        mainButton && (
          <ButtonBar
            buttons={isWide ? [...otherButtons, mainButton] : [mainButton]}
          />
        )
      }>
      {!lookup.data && mainButton && (
        <>
          <SummaryCard
            icon="water-outline"
            title={serial}
            subtitle={t('pumps.unchecked')}
          />
          {!isWide && secondaryButtons}
        </>
      )}
      <WhenLoaded source={lookup}>
        {pump => (
          <Column gap="xl" style={isWide && styles.columns}>
            <Column grow={isWide}>
              <PumpDetails pump={pump} actions={!isWide && secondaryButtons} />
            </Column>
            <Column grow={isWide}>
              <PumpHistory pump={pump} />
            </Column>
          </Column>
        )}
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}});
