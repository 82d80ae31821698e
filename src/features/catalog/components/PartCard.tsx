import type {Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {dotted, SummaryCard} from '../../../shared';
import {PartPrice} from './PartPrice';

interface PartCardProps {
  part: Part;
  /** Says whether the part fits this model, in place of how many it fits. */
  modelId?: string;
  onPress?(): void;
}

export function PartCard({
  part,
  modelId,
  onPress,
}: PartCardProps): ReactElement {
  const {t} = useTranslator();
  const fits = modelId !== undefined && part.modelIds.includes(modelId);
  const count = part.modelIds.length;
  return (
    <SummaryCard
      icon={fits ? 'checkmark-circle-outline' : 'cog-outline'}
      tone={fits ? 'green' : 'gray'}
      title={part.name}
      subtitle={dotted(
        part.code,
        fits
          ? t('catalog.fitsThisPump')
          : count > 0 &&
              (modelId ? t('catalog.forOthers') : t('catalog.fits', {count})),
      )}
      trailing={<PartPrice part={part} />}
      onPress={onPress}
    />
  );
}
