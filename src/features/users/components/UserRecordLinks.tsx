import type {User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {MenuRow, useGo} from '../../../shared';

interface UserRecordLinksProps {
  user: User;
}

/** Links to head office's lists, filtered to the records of `user`. */
export function UserRecordLinks({
  user: {id, role, name},
}: UserRecordLinksProps): ReactElement {
  const go = useGo();
  return (
    <>
      {role === 'dealer' && (
        <MenuRow
          to="Serials"
          onPress={() => go.to('Serials', {dealerId: id})}
        />
      )}
      {(role === 'dealer' || role === 'mechanic') && (
        <MenuRow to="Rewards" onPress={() => go.to('Rewards', {userId: id})} />
      )}
      {role === 'ss' && (
        <MenuRow
          to="Statements"
          onPress={() => go.to('Statements', {ssId: id})}
        />
      )}
      {(role === 'dealer' || role === 'ss') && (
        <MenuRow
          to="Payouts"
          onPress={() => go.to('Payouts', {partnerId: id})}
        />
      )}
      <MenuRow
        to="ChangeLog"
        onPress={() => go.to('ChangeLog', {subject: 'user', q: name})}
      />
    </>
  );
}
