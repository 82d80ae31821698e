import {
  formatRupees,
  LANGUAGE_NAMES,
  type AuditEntry,
  type FieldChange,
  type ImportKind,
  type Language,
  type NewsType,
  type RewardEvent,
  type Role,
} from '@pumpsetu/domain';
import type {Translator} from '../../i18n';
import {dotted} from '../../shared';
import {AUDIT_FIELDS, isAuditField, type ValueType} from './auditFields';

/** A translated FieldChange; null means that the field had no value. */
export interface ChangeRow {
  label: string;
  before: string | null;
  after: string | null;
}

function formatValue(
  value: string | null,
  type: ValueType,
  {t, dayText, timeText}: Translator,
): string | null {
  if (!value) {
    return null;
  }
  switch (type) {
    case 'boolean':
      return t(value === 'true' ? 'audit.true' : 'audit.false');
    case 'rupees':
      return formatRupees(Number(value));
    case 'day':
      return dayText(value);
    case 'instant':
      return timeText(value);
    case 'language':
      return LANGUAGE_NAMES[value as Language];
    case 'role':
      return t(`common.role.${value as Role}`);
    case 'roles':
      return (JSON.parse(value) as Role[])
        .map(role => t(`common.role.${role}`))
        .join(', ');
    case 'rewardEvent':
      return t(`audit.event.${value as RewardEvent}`);
    case 'importKind':
      return t(`imports.kind_${value as ImportKind}`);
    case 'newsType':
      return t(`news.type.${value as NewsType}`);
    default:
      return value;
  }
}

function listChangedKeys(
  {from, to}: FieldChange,
  formatKey: (key: string) => string,
): ChangeRow[] {
  const before: Record<string, string | null> = JSON.parse(from ?? '{}');
  const after: Record<string, string | null> = JSON.parse(to ?? '{}');
  return Object.keys({...before, ...after})
    .map(key => ({
      label: formatKey(key),
      before: before[key] || null,
      after: after[key] || null,
    }))
    .filter(row => row.before !== row.after);
}

function toChangeRows(change: FieldChange, i18n: Translator): ChangeRow[] {
  const {t} = i18n;
  const {field, from, to} = change;
  // A newer server can log a field that this app version does not know.
  if (!isAuditField(field)) {
    return [{label: t('audit.field.unknown'), before: from, after: to}];
  }
  const [labelKey, type] = AUDIT_FIELDS[field];
  const label = t(labelKey);
  switch (type) {
    case 'hidden':
      return [{label, before: null, after: to && t('audit.newValueSet')}];
    case 'specs':
      return listChangedKeys(change, key => dotted(label, key));
    case 'translations':
      return listChangedKeys(change, key =>
        dotted(label, LANGUAGE_NAMES[key as Language]),
      );
    default:
      return [
        {
          label,
          before: formatValue(from, type, i18n),
          after: formatValue(to, type, i18n),
        },
      ];
  }
}

export function listChangeRows(
  {changes}: AuditEntry,
  i18n: Translator,
): ChangeRow[] {
  return changes.flatMap(change => toChangeRows(change, i18n));
}

export function formatEntryTitle(
  {subject, label}: AuditEntry,
  i18n: Translator,
): string {
  if (subject !== 'reward_rule') {
    return label || i18n.t(`audit.subject.${subject}`);
  }
  // A rule has no name, so its label is "role · event · category" with enum values.
  const [role = null, event = null, ...category] = label.split(' · ');
  return dotted(
    formatValue(role, 'role', i18n),
    formatValue(event, 'rewardEvent', i18n),
    ...category,
  );
}
