import {formatRupees, type Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {AppText, Badge} from '../../../shared';

interface PartPriceProps {
  part: Part;
}

/** The list price, or a badge for a retired part. */
export function PartPrice({part}: PartPriceProps): ReactElement {
  const {t} = useWording();
  return part.active ? (
    <AppText bold>{formatRupees(part.price)}</AppText>
  ) : (
    <Badge tone="gray" label={t('catalog.retired')} />
  );
}
