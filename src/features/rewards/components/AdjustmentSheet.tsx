import {
  AdjustmentInput,
  field,
  formatCount,
  formatPoints,
  MAX_POINTS,
  type RewardSummary,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {
  Fact,
  FormSheet,
  Panel,
  SegmentsField,
  showToast,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {useIdempotencyKey} from '../../sync';

// A phone's numeric keypad has no minus key, so the sign is a separate field.
const AdjustmentForm = v.object({
  ...AdjustmentInput.entries,
  sign: v.picklist([1, -1]),
  points: field.integer(1, MAX_POINTS),
});

interface AdjustmentSheetProps {
  summary: RewardSummary;
  onClose(): void;
}

export function AdjustmentSheet({
  summary,
  onClose,
}: AdjustmentSheetProps): ReactElement {
  const {t} = useTranslator();
  const idempotencyKey = useIdempotencyKey();
  const form = useSchemaForm(AdjustmentForm, {
    defaults: {userId: summary.userId, sign: 1, points: '', note: ''},
    async onSubmit({userId, sign, points, note}) {
      const entry = await rewardsApi.adjust({
        body: {userId, points: sign * points, note},
        idempotencyKey,
      });
      onClose();
      showToast(t('rewards.adjusted', {points: formatPoints(entry.points)}));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('rewards.adjustTitle')}
      submitLabel={t('rewards.saveAdjustment')}
      onClose={onClose}>
      <Panel>
        <Fact label={t(`common.role.${summary.role}`)} value={summary.name} />
        <Fact
          label={t('rewards.balance')}
          value={formatCount(summary.balance)}
        />
      </Panel>
      <SegmentsField
        form={form}
        name="sign"
        label={t('rewards.direction')}
        options={[
          {value: 1, label: t('common.add')},
          {value: -1, label: t('rewards.deduct')},
        ]}
      />
      <TextField
        form={form}
        name="points"
        kind="whole"
        label={t('rewards.points')}
      />
      <TextField
        form={form}
        name="note"
        label={t('common.reason')}
        hint={t('rewards.adjustNoteHint')}
      />
    </FormSheet>
  );
}
