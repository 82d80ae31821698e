import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Chip} from '../../../shared';
import {useModel} from '../hooks/useCatalogRecord';

interface ModelChipProps {
  modelId: string;
  highlighted?: boolean;
  onRemove(): void;
}

export function ModelChip({
  modelId,
  highlighted = false,
  onRemove,
}: ModelChipProps): ReactElement {
  const {t} = useTranslator();
  const model = useModel(modelId).data;
  return (
    <Chip
      label={model?.code ?? t('common.model')}
      chosen={highlighted}
      icon="close"
      onPress={onRemove}
    />
  );
}
