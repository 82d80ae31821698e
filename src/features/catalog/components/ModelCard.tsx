import type {Model} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, dotted, SummaryCard} from '../../../shared';

interface ModelCardProps {
  model: Model;
  onPress?(): void;
}

export function ModelCard({model, onPress}: ModelCardProps): ReactElement {
  const {t} = useTranslator();
  return (
    <SummaryCard
      icon="water-outline"
      tone="blue"
      title={model.name}
      subtitle={dotted(
        model.code,
        t('catalog.rating.stage', {value: model.stage}),
        t('catalog.rating.phase', {value: model.phase}),
      )}
      trailing={
        <AppText bold>{t('catalog.rating.hp', {value: model.hp})}</AppText>
      }
      onPress={onPress}
    />
  );
}
