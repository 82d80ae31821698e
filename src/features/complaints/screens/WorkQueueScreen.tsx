import {getNextActor, NEXT_ACTORS, type WorkItem} from '@pumpsetu/domain';
import {uniqBy} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {
  Button,
  ChipChoice,
  ChipStrip,
  Column,
  RecordList,
  Screen,
  SearchBox,
  SectionTitle,
  useRouter,
  useSearch,
} from '../../../shared';
import {WorkItemCard} from '../components/WorkItemCard';

export function WorkQueueScreen(
  params: ScreenParams['WorkQueue'],
): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const nextActor = NEXT_ACTORS.find(value => value === params.nextActor);
  const jobs = usePages(complaintsApi.listWorkQueue, {
    query: {q: search.q, nextActor},
  });
  const counts = jobs.firstPage?.counts;
  const firstItemOfEachGroup = uniqBy(jobs.data, getNextActor);

  function renderItem(item: WorkItem): ReactElement {
    const group = firstItemOfEachGroup.includes(item) && getNextActor(item);
    return (
      <Column gap="sm">
        {group ? (
          <SectionTitle title={t(`complaints.nextActor.${group}`)} />
        ) : null}
        <WorkItemCard item={item} />
      </Column>
    );
  }

  return (
    <Screen
      title={t('nav.WorkQueue')}
      layout="list"
      actions={
        <Button
          kind="plain"
          icon="time-outline"
          label={t('complaints.allJobs')}
          onPress={() => router.openScreen('Complaints')}
        />
      }>
      <RecordList
        rows={jobs}
        keyOf={item => item.id}
        controls={
          <>
            <SearchBox search={search} placeholder={t('complaints.search')} />
            <ChipStrip>
              <ChipChoice
                label={t('common.status')}
                value={nextActor}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...NEXT_ACTORS.map(value => ({
                    value,
                    label: `${t(`complaints.nextActor.${value}`)} ${counts?.[value] ?? ''}`,
                  })),
                ]}
                onChange={value => router.setParams({nextActor: value})}
              />
            </ChipStrip>
          </>
        }
        card={renderItem}
        filtered={search.q !== ''}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'green',
          title: t('complaints.noWork'),
          hint: t('complaints.noWorkHint'),
        }}
      />
    </Screen>
  );
}
