import type {User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {MenuRow, useRouter} from '../../../shared';

interface UserRecordLinksProps {
  user: User;
}

/** Links to head office's lists, filtered to the records of `user`. */
export function UserRecordLinks({
  user: {id, role, name},
}: UserRecordLinksProps): ReactElement {
  const router = useRouter();
  return (
    <>
      {role === 'dealer' && (
        <MenuRow
          to="Serials"
          onPress={() => router.openScreen('Serials', {dealerId: id})}
        />
      )}
      {(role === 'dealer' || role === 'mechanic') && (
        <MenuRow
          to="Rewards"
          onPress={() => router.openScreen('Rewards', {userId: id})}
        />
      )}
      {role === 'ss' && (
        <MenuRow
          to="Statements"
          onPress={() => router.openScreen('Statements', {ssId: id})}
        />
      )}
      {(role === 'dealer' || role === 'ss') && (
        <MenuRow
          to="Payouts"
          onPress={() => router.openScreen('Payouts', {partnerId: id})}
        />
      )}
      <MenuRow
        to="ChangeLog"
        onPress={() =>
          router.openScreen('ChangeLog', {subject: 'user', q: name})
        }
      />
    </>
  );
}
