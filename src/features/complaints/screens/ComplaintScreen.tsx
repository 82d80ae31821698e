import {
  can,
  canTransition,
  getNextActor,
  type Complaint,
  type Role,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {useProfile} from '../../../services/session';
import {Column, Screen, useIsWide, WhenLoaded} from '../../../shared';
import {ComplaintDetails} from '../components/ComplaintDetails';
import {HeadOfficeActions} from '../components/HeadOfficeActions';
import {StationActions} from '../components/StationActions';

function renderFooter(role: Role, complaint: Complaint): ReactElement | null {
  const nextActor = getNextActor(complaint);
  if (
    role === 'ss' &&
    (nextActor === 'station' || complaint.status === 'estimate_pending')
  ) {
    return <StationActions complaint={complaint} />;
  }
  if (
    role === 'ho' &&
    (nextActor === 'ho' || canTransition(complaint, 'reassign'))
  ) {
    return <HeadOfficeActions complaint={complaint} />;
  }
  return null;
}

export function ComplaintScreen({id}: ScreenParams['Complaint']): ReactElement {
  const {t} = useTranslator();
  const {role} = useProfile();
  const source = useRecord(complaintsApi.get, {params: {id}});
  const complaint = source.data;
  const hasTwoColumns = useIsWide() && can(role, 'readJobInternals');
  const actions = complaint && renderFooter(role, complaint);
  return (
    <Screen
      refreshable
      title={
        complaint
          ? t('complaints.title', {number: complaint.number})
          : t('complaints.complaint')
      }
      layout={hasTwoColumns ? 'page' : 'reading'}
      footer={
        actions && (
          <Column gap="sm" style={hasTwoColumns && styles.secondColumn}>
            {actions}
          </Column>
        )
      }>
      <WhenLoaded source={source}>
        {loaded => (
          <ComplaintDetails complaint={loaded} hasTwoColumns={hasTwoColumns} />
        )}
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondColumn: {width: '50%', alignSelf: 'flex-end'},
});
