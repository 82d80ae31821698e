import type {Profile} from '@pumpsetu/domain';
import {useEffect, type ReactElement} from 'react';
import {useCatalogPrefetch} from '../features/catalog';
import {useNotifier} from '../features/inbox';
import {ConnectionBanner, OutboxProvider, usePrefetch} from '../features/sync';
import {SignedInUser} from '../services/session';
import {dismissDialog, hideToast, ScreenNotice} from '../shared';
import {RoleNavigator} from './navigation/RoleNavigator';

const NOTICE = <ConnectionBanner />;

interface SignedInAppProps {
  profile: Profile;
}

export function SignedInApp({profile}: SignedInAppProps): ReactElement {
  // The next user of a shared phone must not see this user's toast or dialog.
  useEffect(() => hideToast, []);
  useEffect(() => dismissDialog, []);
  useCatalogPrefetch();
  useNotifier();
  usePrefetch(profile);

  return (
    <SignedInUser value={profile}>
      <OutboxProvider>
        <ScreenNotice value={NOTICE}>
          <RoleNavigator />
        </ScreenNotice>
      </OutboxProvider>
    </SignedInUser>
  );
}
