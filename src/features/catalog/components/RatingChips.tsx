import {PHASES, type RatingFilter} from '@pumpsetu/domain';
import {compact, union} from 'lodash-es';
import {useMemo, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {ChipMenu} from '../../../shared';
import {RATING_FIELDS} from '../catalog.utils';
import {useCatalog} from '../hooks/useCatalog';

interface RatingChipsProps {
  filter: RatingFilter;
  onChange(name: keyof RatingFilter, value: number | undefined): void;
}

export function RatingChips({
  filter,
  onChange,
}: RatingChipsProps): ReactElement {
  const {t} = useWording();
  const {catalog} = useCatalog();
  const {hp, phase, stage} = filter;
  const valuesByField = useMemo(
    () => ({
      hp: catalog?.choices('hp', {phase, stage}) ?? [],
      phase: catalog?.choices('phase', {hp, stage}) ?? PHASES,
      stage: catalog?.choices('stage', {hp, phase}) ?? [],
    }),
    [catalog, hp, phase, stage],
  );

  return (
    <>
      {RATING_FIELDS.map(name => (
        <ChipMenu<number | undefined>
          key={name}
          label={t(`common.${name}`)}
          options={[
            {value: undefined, label: t('common.all')},
            ...union<number>(valuesByField[name], compact([filter[name]])).map(
              value => ({value, label: t(`catalog.rating.${name}`, {value})}),
            ),
          ]}
          value={filter[name]}
          onChange={value => onChange(name, value)}
        />
      ))}
    </>
  );
}
