import {AUDIT_SUBJECTS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {auditApi} from '../../../services/api/endpoints/audit.api';
import {
  ChipChoice,
  ChipStrip,
  RecordList,
  Screen,
  SearchBox,
  useRouter,
  useSearch,
} from '../../../shared';
import {AuditEntryCard} from '../components/AuditEntryCard';

export function ChangeLogScreen(
  params: ScreenParams['ChangeLog'],
): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch(params.q);
  const subject = AUDIT_SUBJECTS.find(value => value === params.subject);
  const entries = usePages(auditApi.list, {query: {q: search.q, subject}});

  return (
    <Screen title={t('nav.ChangeLog')} layout="list">
      <RecordList
        rows={entries}
        keyOf={entry => String(entry.id)}
        controls={
          <>
            <SearchBox search={search} placeholder={t('audit.search')} />
            <ChipStrip>
              <ChipChoice
                label={t('audit.subjectFilter')}
                value={subject}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...AUDIT_SUBJECTS.map(value => ({
                    value,
                    label: t(`audit.subject.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({subject: value})}
              />
            </ChipStrip>
          </>
        }
        card={entry => <AuditEntryCard entry={entry} />}
        filtered={search.q !== '' || subject !== undefined}
        empty={{
          icon: 'time-outline',
          title: t('audit.none'),
          hint: t('audit.noneHint'),
        }}
      />
    </Screen>
  );
}
