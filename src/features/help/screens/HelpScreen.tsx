import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {helpApi} from '../../../services/api/endpoints/help.api';
import {useProfile} from '../../../services/session';
import {ErrorCallout, Placeholder, Screen, SectionTitle} from '../../../shared';
import {ContactCard} from '../components/ContactCard';
import {GuideCard} from '../components/GuideCard';
import {GUIDES_BY_ROLE} from '../guides';

export function HelpScreen(): ReactElement {
  const {t} = useTranslator();
  const profile = useProfile();
  const {data: contacts, error, reload} = useRecord(helpApi.contacts, {});
  const branch = contacts?.branch ?? profile.branch;

  return (
    <Screen refreshable title={t('nav.Help')}>
      <SectionTitle title={t('help.contacts')} />
      <ContactCard
        icon="storefront-outline"
        label={t('help.yourBranch')}
        name={branch.name}
        phone={branch.phone}
        address={branch.address}
      />
      {contacts && (
        <ContactCard
          icon="business-outline"
          label={t('common.role.ho')}
          name={contacts.headOffice.companyName}
          phone={contacts.headOffice.phone}
          address={contacts.headOffice.address}
        />
      )}
      {!contacts &&
        (error ? (
          <ErrorCallout error={error} onRetry={reload} />
        ) : (
          <Placeholder rows={1} />
        ))}
      <SectionTitle title={t('help.guides')} />
      {GUIDES_BY_ROLE[profile.role].map(guide => (
        <GuideCard key={guide} guide={guide} />
      ))}
    </Screen>
  );
}
