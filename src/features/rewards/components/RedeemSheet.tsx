import {
  formatCount,
  formatPoints,
  redeemablePoints,
  RedemptionInput,
  type RewardSummary,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {
  Fact,
  FormSheet,
  Panel,
  showToast,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {useIdempotencyKey} from '../../sync';

interface RedeemSheetProps {
  summary: RewardSummary;
  onClose(): void;
}

export function RedeemSheet({
  summary,
  onClose,
}: RedeemSheetProps): ReactElement {
  const {t} = useTranslator();
  const idempotencyKey = useIdempotencyKey();
  const form = useSchemaForm(RedemptionInput, {
    defaults: {points: '', note: ''},
    async onSubmit(body) {
      await rewardsApi.redeem({body, idempotencyKey});
      onClose();
      showToast(t('rewards.requestSent'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('rewards.redeemTitle')}
      submitLabel={t('rewards.sendRequest')}
      onClose={onClose}>
      <Panel>
        <Fact
          label={t('rewards.balance')}
          value={formatCount(summary.balance)}
        />
        {summary.flagged > 0 && (
          <Fact
            label={t('rewards.flagged')}
            value={formatPoints(-summary.flagged)}
          />
        )}
        {summary.requested > 0 && (
          <Fact
            label={t('rewards.requested')}
            value={formatPoints(-summary.requested)}
          />
        )}
        <Fact
          strong
          label={t('rewards.redeemable')}
          value={formatCount(redeemablePoints(summary))}
        />
      </Panel>
      <TextField
        form={form}
        name="points"
        kind="whole"
        label={t('rewards.points')}
      />
      <TextField
        form={form}
        name="note"
        optional
        label={t('rewards.note')}
        hint={t('rewards.redeemNoteHint')}
      />
    </FormSheet>
  );
}
