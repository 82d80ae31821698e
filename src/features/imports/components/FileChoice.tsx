import {
  formatCount,
  IMPORT_COLUMN_LABELS,
  IMPORT_COLUMNS,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {importsApi} from '../../../services/api/endpoints/imports.api';
import {services} from '../../../services/services';
import {
  AppText,
  Badge,
  Button,
  ChipChoice,
  ChipStrip,
  Column,
  Panel,
  Row,
  SectionTitle,
  Summary,
  TintedIcon,
  useAction,
  useRouter,
} from '../../../shared';
import {Spacing} from '../../../theme';

interface FileChoiceProps {
  kind: ImportKind;
  onChoose(): void;
}

export function FileChoice({kind, onChoose}: FileChoiceProps): ReactElement {
  const {t, language} = useTranslator();
  const router = useRouter();
  const downloadTemplate = useAction(async () =>
    services().files.deliver(
      await importsApi.downloadTemplate({params: {kind}}),
    ),
  );

  return (
    <>
      <ChipStrip>
        <ChipChoice
          label={t('imports.kind')}
          options={IMPORT_KINDS.map(value => ({
            value,
            label: t(`imports.kind_${value}`),
          }))}
          value={kind}
          onChange={value => router.setParams({kind: value})}
        />
      </ChipStrip>
      <Panel style={styles.picker}>
        <TintedIcon name="cloud-upload-outline" tone="amber" size={56} round />
        <AppText size="lg" bold align="center">
          {t(`imports.title_${kind}`)}
        </AppText>
        <AppText size="sm" soft align="center">
          {t('imports.fileHint', {
            megabytes: IMPORT_LIMITS.fileBytes / 2 ** 20,
            rows: formatCount(IMPORT_LIMITS.rows),
          })}
        </AppText>
        <Row wrap style={styles.buttons}>
          <Button
            icon="folder-open-outline"
            label={t('imports.chooseFile')}
            onPress={onChoose}
          />
          <Button
            kind="plain"
            icon="download-outline"
            label={t('imports.downloadTemplate')}
            busy={downloadTemplate.busy}
            onPress={downloadTemplate.run}
          />
        </Row>
      </Panel>
      <SectionTitle title={t('imports.columns')} />
      <Panel>
        <Column gap="md">
          {IMPORT_COLUMNS[kind].map(({name, optional}) => (
            <Summary
              key={name}
              title={IMPORT_COLUMN_LABELS[name][language]}
              subtitle={t(`imports.hint_${name}`)}
              trailing={
                optional && <Badge tone="gray" label={t('imports.optional')} />
              }
            />
          ))}
        </Column>
      </Panel>
      <AppText size="sm" soft>
        {t(`imports.note_${kind}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center', paddingVertical: Spacing.xxl},
  buttons: {justifyContent: 'center', marginTop: Spacing.sm, maxWidth: '100%'},
});
