import {can} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Button, LoadFirst, Screen, type Loading} from '../../../shared';

interface CatalogItemFrameProps<Item> {
  title: string;
  source: Loading<Item>;
  onEdit(): void;
  children(item: Item): ReactNode;
}

/** The frame of a model's or part's screen, with an Edit button for head office. */
export function CatalogItemFrame<Item>({
  title,
  source,
  onEdit,
  children,
}: CatalogItemFrameProps<Item>): ReactElement {
  const {t} = useTranslator();
  const editButton = can(useProfile().role, 'administer') && (
    <Button
      kind="plain"
      icon="create-outline"
      label={t('common.edit')}
      onPress={onEdit}
    />
  );
  return (
    <LoadFirst title={title} source={source}>
      {item => (
        <Screen title={title} layout="list" actions={editButton}>
          {children(item)}
        </Screen>
      )}
    </LoadFirst>
  );
}
