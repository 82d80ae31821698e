import {can, MIN_SEARCH_LENGTH} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  AppText,
  ChipStrip,
  Screen,
  SearchBox,
  Segments,
  useRouter,
  useSearch,
  useSearchText,
  type BlankStateProps,
} from '../../../shared';
import {OpenImportButton} from '../../imports';
import {parseRatingFilter} from '../catalog.utils';
import {ModelChip} from '../components/ModelChip';
import {ModelList} from '../components/ModelList';
import {PartList} from '../components/PartList';
import {RatingChips} from '../components/RatingChips';
import {useSearchWarmup} from '../hooks/useCatalogRows';

const TABS = ['models', 'parts'] as const;

export function CatalogScreen(params: ScreenParams['Catalog']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const canImport = can(useProfile().role, 'administer');
  const search = useSearch();
  const searchText = useSearchText(search);
  const tab = params.tab === 'parts' ? 'parts' : 'models';
  const modelId = tab === 'parts' ? params.modelId : undefined;
  const ratingFilter = parseRatingFilter(params);
  const isQueryTooShort =
    search.q !== '' && search.q.length < MIN_SEARCH_LENGTH;
  const filter = {...ratingFilter, modelId, q: isQueryTooShort ? '' : search.q};
  const List = tab === 'parts' ? PartList : ModelList;
  useSearchWarmup(tab, searchText);

  const empty: BlankStateProps = {
    icon: 'book-outline',
    title: t(`catalog.none.${tab}`),
    hint: t('catalog.noneHint'),
    action: canImport
      ? {
          label: t('nav.Imports'),
          onPress: () => router.openScreen('Imports', {kind: tab}),
        }
      : undefined,
  };
  const controls = (
    <>
      <SearchBox search={search} placeholder={t(`catalog.search.${tab}`)} />
      {isQueryTooShort && (
        <AppText size="xs" soft>
          {t('catalog.typeMore', {minLength: MIN_SEARCH_LENGTH})}
        </AppText>
      )}
      <ChipStrip>
        {modelId ? (
          <ModelChip
            modelId={modelId}
            highlighted
            onRemove={() => router.setParams({modelId: undefined})}
          />
        ) : (
          <RatingChips {...ratingFilter} />
        )}
      </ChipStrip>
    </>
  );

  return (
    <Screen
      title={t('nav.Catalog')}
      layout="list"
      actions={
        <>
          {canImport && <OpenImportButton kind={tab} />}
          <Segments
            label={t('nav.Catalog')}
            options={TABS.map(value => ({value, label: t(`catalog.${value}`)}))}
            value={tab}
            onChange={value => router.setParams({tab: value})}
          />
        </>
      }>
      <List
        filter={filter}
        searchText={searchText}
        controls={controls}
        filtered={Object.values(filter).some(Boolean)}
        empty={empty}
      />
    </Screen>
  );
}
