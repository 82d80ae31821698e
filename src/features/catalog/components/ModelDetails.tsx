import {namedSpecs, type Model} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Column, dotted, Fact, Nameplate, Panel} from '../../../shared';
import {Photo} from '../../media';
import {PumpIllustration} from './PumpIllustration';

interface ModelDetailsProps {
  model: Model;
}

export function ModelDetails({model}: ModelDetailsProps): ReactElement {
  const {t} = useTranslator();
  return (
    <>
      <Panel>
        {model.imageUrl ? (
          <Photo url={model.imageUrl} label={model.name} />
        ) : (
          <PumpIllustration />
        )}
        <Column>
          <AppText role="heading" aria-level={2} size="xl" bold selectable>
            {model.name}
          </AppText>
          <AppText soft selectable>
            {dotted(model.code, model.category)}
          </AppText>
        </Column>
        <Nameplate model={model} />
      </Panel>
      <Panel>
        <Fact
          strong
          label={t('catalog.warranty')}
          value={t('catalog.months', {count: model.warrantyMonths})}
        />
        {namedSpecs(model.specs).map(([name, value]) => (
          <Fact key={name} label={name} value={value} />
        ))}
      </Panel>
    </>
  );
}
