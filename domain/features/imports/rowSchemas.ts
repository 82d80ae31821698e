// In a parsed row, undefined is a column that the file omits and null is an empty cell.
import * as v from 'valibot';
import * as field from '../../input/field';
import {LANGUAGE_NAMES} from '../../values/language';
import {toLatinDigits} from '../../values/typed';
import {ModelInput, PartInput, SpecValue} from '../catalog';
import {TaxCode} from '../settings';
import {UserInput} from '../users';
import {
  codeCell,
  codeListCell,
  createChoiceCell,
  createNumberCell,
  dayCell,
  digitCodeCell,
  textCell,
} from './cellSchemas';
import type {ImportKind} from './imports.terms';

const CatalogCode = v.pipe(
  field.text(60),
  v.transform(toLatinDigits),
  v.toUpperCase(),
);

function convertToMonths(text: string): string {
  return text
    .replace(/months?$/i, '')
    .replace(/^(\d+(?:\.5)?)\s*(years?|yrs?)$/i, (_, years: string) =>
      String(Number(years) * 12),
    );
}

const catalogCodeCell = v.pipe(codeCell, CatalogCode);
const loginIdCell = v.pipe(codeCell, UserInput.entries.loginId);

const ModelRow = v.object({
  code: catalogCodeCell,
  name: v.pipe(textCell, ModelInput.entries.name),
  hp: createNumberCell(ModelInput.entries.hp, text =>
    text.replace(/h\.?p\.?$/i, ''),
  ),
  stage: createNumberCell(ModelInput.entries.stage, text =>
    text.replace(/(stages?|stg\.?)$/i, ''),
  ),
  phase: createChoiceCell<1 | 3>([
    [
      1,
      '1',
      '1 ph',
      '1 phase',
      'single',
      'single ph',
      'single phase',
      'one phase',
    ],
    [3, '3', '3 ph', '3 phase', 'three', 'three ph', 'three phase'],
  ]),
  category: v.pipe(textCell, ModelInput.entries.category),
  warranty_months: field.blankable(
    createNumberCell(ModelInput.entries.warrantyMonths, convertToMonths),
  ),
  specs: v.optional(
    v.record(v.string(), field.blankable(v.pipe(textCell, SpecValue))),
  ),
});

const PartRow = v.object({
  code: catalogCodeCell,
  name: v.pipe(textCell, PartInput.entries.name),
  price: createNumberCell(PartInput.entries.price),
  model_codes: field.blankable(
    v.pipe(
      codeListCell,
      v.array(CatalogCode),
      v.transform(codes => [...new Set(codes)].sort()),
    ),
  ),
  active: field.blankable(
    createChoiceCell<boolean>([
      [true, 'yes', 'y', 'true', '1', 'active', 'हाँ', 'हां', 'હા'],
      [false, 'no', 'n', 'false', '0', 'inactive', 'नहीं', 'ના'],
    ]),
  ),
  hsn: field.blankable(v.pipe(digitCodeCell, TaxCode)),
});

const SerialRow = v.object({
  serial: v.pipe(digitCodeCell, field.serial),
  model_code: catalogCodeCell,
  mfg_date: dayCell,
  dealer_login_id: field.blankable(loginIdCell),
  status: field.blankable(
    createChoiceCell([
      ['in_stock', 'in_stock'],
      ['with_dealer', 'with_dealer'],
    ]),
  ),
});

const UserRow = v.object({
  login_id: loginIdCell,
  name: v.pipe(textCell, field.name),
  mobile: v.pipe(digitCodeCell, field.mobile),
  role: createChoiceCell([
    ['customer', 'customer', 'ग्राहक', 'ગ્રાહક'],
    ['dealer', 'dealer', 'डीलर', 'ડીલર'],
    ['mechanic', 'mechanic', 'मैकेनिक', 'મિકેનિક'],
    ['ss', 'service station', 'ss', 'station', 'सर्विस स्टेशन', 'સર્વિસ સ્ટેશન'],
    ['ho', 'head office', 'ho', 'हेड ऑफ़िस', 'હેડ ઑફિસ'],
  ]),
  branch: v.pipe(textCell, field.name),
  language: field.blankable(
    createChoiceCell([
      ['en', 'English', 'en'],
      ['hi', 'Hindi', 'hi', LANGUAGE_NAMES.hi, 'हिंदी'],
      ['gu', 'Gujarati', 'gu', LANGUAGE_NAMES.gu],
    ]),
  ),
  email: field.blankable(v.pipe(textCell, field.email)),
});

export const IMPORT_ROW_SCHEMAS = {
  models: ModelRow,
  parts: PartRow,
  serials: SerialRow,
  users: UserRow,
};

export type ImportValues<Kind extends ImportKind = ImportKind> = v.InferOutput<
  (typeof IMPORT_ROW_SCHEMAS)[Kind]
>;
