import {can, formatRupees, type Part} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  askFirst,
  Button,
  Callout,
  Column,
  Fact,
  Panel,
  Row,
  showToast,
  TintedIcon,
  useAction,
  useRouter,
} from '../../../shared';

interface PartDetailsProps {
  part: Part;
}

function RetireButton({part}: PartDetailsProps): ReactElement {
  const {t} = useTranslator();
  const params = {id: part.id};
  const retirePart = useAction(async () => {
    const confirmed = await askFirst({
      icon: 'archive-outline',
      title: t('catalog.retireTitle', {code: part.code}),
      message: t('catalog.retireMessage'),
      yes: t('catalog.retire'),
    });
    if (confirmed) {
      await catalogApi.updatePart({params, body: {active: false}});
      showToast(t('catalog.retiredToast'));
    }
  });
  const restorePart = useAction(async () => {
    await catalogApi.updatePart({params, body: {active: true}});
    showToast(t('catalog.restoredToast'));
  });

  return part.active ? (
    <Button
      kind="outline"
      icon="archive-outline"
      label={t('catalog.retire')}
      busy={retirePart.busy}
      onPress={retirePart.run}
    />
  ) : (
    <Button
      kind="outline"
      icon="refresh"
      label={t('catalog.restore')}
      busy={restorePart.busy}
      onPress={restorePart.run}
    />
  );
}

export function PartDetails({part}: PartDetailsProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  return (
    <>
      {!part.active && (
        <Callout
          tone="amber"
          icon="archive-outline"
          message={t('catalog.retiredNotice')}
        />
      )}
      <Panel>
        <Row gap="md">
          <TintedIcon name="cog-outline" size={56} />
          <Column grow>
            <AppText role="heading" aria-level={2} size="lg" bold selectable>
              {part.name}
            </AppText>
            <AppText soft selectable>
              {part.code}
            </AppText>
          </Column>
        </Row>
        <Fact
          strong
          label={t('catalog.price')}
          value={formatRupees(part.price)}
        />
        <Fact label={t('catalog.hsn')} value={part.hsn} />
      </Panel>
      {can(role, 'administer') && <RetireButton part={part} />}
      {can(role, 'orderSpares') && part.active && (
        <Button
          icon="cart-outline"
          label={t('catalog.orderPart')}
          onPress={() => router.openScreen('SpareOrderForm', {partId: part.id})}
        />
      )}
    </>
  );
}
