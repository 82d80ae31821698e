import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Callout, Screen, useRouter} from '../../../shared';
import {NewsFeed} from '../../news';
import {OwnPumps} from '../../pumps';
import {HeadOfficeHome} from '../components/HeadOfficeHome';
import {HomeHeader} from '../components/HomeHeader';
import {TileGrid} from '../components/TileGrid';

export function HomeScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();

  return (
    <Screen
      refreshable
      title={t('nav.Home')}
      layout="page"
      header={<HomeHeader />}>
      {profile.passwordIssued && (
        <Callout
          tone="amber"
          icon="key-outline"
          message={t('home.passwordAdvice')}
          action={{
            label: t('home.changeIt'),
            onPress: () => router.openScreen('ChangePassword'),
          }}
        />
      )}
      {profile.role === 'customer' && <OwnPumps />}
      {profile.role === 'ho' ? (
        <HeadOfficeHome />
      ) : (
        <>
          <TileGrid />
          <NewsFeed />
        </>
      )}
    </Screen>
  );
}
