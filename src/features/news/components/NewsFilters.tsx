import {NEWS_TYPES, type NewsType} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {ChipChoice, ChipStrip, SearchBox, type Search} from '../../../shared';

interface NewsFiltersProps {
  search: Search;
  type: NewsType | undefined;
  onTypeChange(type: NewsType | undefined): void;
}

export function NewsFilters({
  search,
  type,
  onTypeChange,
}: NewsFiltersProps): ReactElement {
  const {t} = useTranslator();
  return (
    <>
      <SearchBox search={search} placeholder={t('news.search')} />
      <ChipStrip>
        <ChipChoice
          label={t('news.postType')}
          options={[
            {value: undefined, label: t('common.all')},
            ...NEWS_TYPES.map(value => ({
              value,
              label: t(`news.type.${value}`),
            })),
          ]}
          value={type}
          onChange={onTypeChange}
        />
      </ChipStrip>
    </>
  );
}
