import {formatRupees, type Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Badge} from '../../../shared';

function RetiredBadge(): ReactElement {
  const {t} = useTranslator();
  return <Badge tone="gray" label={t('catalog.retired')} />;
}

interface PartPriceProps {
  part: Part;
}

export function PartPrice({part}: PartPriceProps): ReactElement {
  return part.active ? (
    <AppText bold>{formatRupees(part.price)}</AppText>
  ) : (
    <RetiredBadge />
  );
}
