import {MIN_SEARCH_LENGTH} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {SearchBox, useIsWide, useSearch} from '../../../shared';
import {NewsFeed} from '../../news';
import {QueueCounts} from './QueueCounts';
import {SearchResults} from './SearchResults';
import {SetupChecklist} from './SetupChecklist';
import {TileGrid} from './TileGrid';

export function HeadOfficeHome(): ReactElement {
  const {t} = useTranslator();
  const isWide = useIsWide();
  const search = useSearch();
  return (
    <>
      <SearchBox
        search={search}
        placeholder={t(isWide ? 'home.search' : 'complaints.search')}
      />
      {search.q.length >= MIN_SEARCH_LENGTH ? (
        <SearchResults q={search.q} />
      ) : (
        <>
          <SetupChecklist />
          <TileGrid />
          {isWide && <QueueCounts />}
          <NewsFeed />
        </>
      )}
    </>
  );
}
