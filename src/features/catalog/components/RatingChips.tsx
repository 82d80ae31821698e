import {PHASES, type RatingFilter} from '@pumpsetu/domain';
import {compact, union} from 'lodash-es';
import {memo, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {ChipMenu, useRouter, type Option} from '../../../shared';
import {useCatalog} from '../hooks/useCatalog';

const RATING_FIELDS = ['hp', 'phase', 'stage'] as const;

/** Writes the filter to the route params. Memoized, since listing the options scans every model. */
export const RatingChips = memo((filter: RatingFilter): ReactElement => {
  const {t} = useTranslator();
  const router = useRouter();
  const {catalog} = useCatalog();

  function listOptions(name: keyof RatingFilter): Option<number | undefined>[] {
    const availableValues =
      catalog?.choices(name, filter) ?? (name === 'phase' ? PHASES : []);
    const values = union<number>(availableValues, compact([filter[name]]));
    return [
      {value: undefined, label: t('common.all')},
      ...values.map(value => ({
        value,
        label: t(`catalog.rating.${name}`, {value}),
      })),
    ];
  }

  return (
    <>
      {RATING_FIELDS.map(name => (
        <ChipMenu
          key={name}
          label={t(`common.${name}`)}
          options={listOptions(name)}
          value={filter[name]}
          onChange={value => router.setParams({[name]: value?.toString()})}
        />
      ))}
    </>
  );
});
