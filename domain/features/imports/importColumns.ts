import type {Translated} from '../../values/language';
import type {ImportKind} from './imports.terms';

/** Shown in the app, and recognised as column titles. */
export const IMPORT_COLUMN_LABELS = {
  code: {en: 'Code', hi: 'कोड', gu: 'કોડ'},
  name: {en: 'Name', hi: 'नाम', gu: 'નામ'},
  hp: {en: 'HP', hi: 'HP', gu: 'HP'},
  stage: {en: 'Stage', hi: 'स्टेज', gu: 'સ્ટેજ'},
  phase: {en: 'Phase', hi: 'फ़ेज़', gu: 'ફેઝ'},
  category: {en: 'Category', hi: 'श्रेणी', gu: 'શ્રેણી'},
  warranty_months: {
    en: 'Warranty months',
    hi: 'वारंटी के महीने',
    gu: 'વોરંટીના મહિના',
  },
  price: {en: 'Price', hi: 'कीमत', gu: 'કિંમત'},
  model_codes: {en: 'Model codes', hi: 'मॉडल कोड', gu: 'મોડેલ કોડ'},
  active: {en: 'Active', hi: 'चालू', gu: 'ચાલુ'},
  hsn: {en: 'HSN', hi: 'HSN', gu: 'HSN'},
  serial: {en: 'Serial', hi: 'सीरियल नंबर', gu: 'સીરિયલ નંબર'},
  model_code: {en: 'Model code', hi: 'मॉडल कोड', gu: 'મોડેલ કોડ'},
  mfg_date: {en: 'Mfg date', hi: 'निर्माण की तारीख', gu: 'ઉત્પાદન તારીખ'},
  dealer_login_id: {
    en: 'Dealer login ID',
    hi: 'डीलर लॉगिन आईडी',
    gu: 'ડીલર લૉગિન આઈડી',
  },
  status: {en: 'Status', hi: 'स्थिति', gu: 'સ્થિતિ'},
  login_id: {en: 'Login ID', hi: 'लॉगिन आईडी', gu: 'લૉગિન આઈડી'},
  mobile: {en: 'Mobile', hi: 'मोबाइल', gu: 'મોબાઇલ'},
  role: {en: 'Role', hi: 'भूमिका', gu: 'ભૂમિકા'},
  branch: {en: 'Branch', hi: 'शाखा', gu: 'શાખા'},
  language: {en: 'Language', hi: 'भाषा', gu: 'ભાષા'},
  email: {en: 'Email', hi: 'ईमेल', gu: 'ઈમેલ'},
} satisfies Record<string, Translated>;

export type ImportColumnName = keyof typeof IMPORT_COLUMN_LABELS;

/** The column that the refused rows workbook adds. An import skips it. */
export const REASON_COLUMN_TITLE: Translated = {
  en: 'Why refused',
  hi: 'अस्वीकार का कारण',
  gu: 'નામંજૂરીનું કારણ',
};

export interface ImportColumn {
  name: ImportColumnName;
  optional?: true;
  /** Text unless given. */
  type?: 'number' | 'day';
  /** Matches other titles of this column, after `normalizeTitle`. */
  aliases?: RegExp;
  /** Matches vaguer titles, which count only if no title matches otherwise. */
  weakAliases?: RegExp;
}

/** The first column of each kind is its key. */
export const IMPORT_COLUMNS: Record<
  ImportKind,
  [ImportColumn, ...ImportColumn[]]
> = {
  models: [
    {name: 'code', aliases: /^(model|item|product)(code|no)$/},
    {
      name: 'name',
      aliases: /^(model|item|product)name$/,
      weakAliases: /^(model|description)$/,
    },
    {name: 'hp', type: 'number', aliases: /^(horsepower|(power|motor)hp)$/},
    {name: 'stage', type: 'number', aliases: /^(noof)?stages?$/},
    {name: 'phase', aliases: /^(phases|ph)$/},
    {name: 'category', aliases: /^(model|pump|product)category$/},
    {
      name: 'warranty_months',
      optional: true,
      type: 'number',
      aliases: /^warranty(period)?((in)?months?)?$/,
    },
  ],
  parts: [
    {name: 'code', aliases: /^(part|item|spare|material)(code|no)$/},
    {
      name: 'name',
      aliases: /^(part|item|spare|material)name$/,
      weakAliases: /^((part|item|material)?description|particulars)$/,
    },
    {
      name: 'price',
      type: 'number',
      aliases: /^(unit|list)price$/,
      weakAliases: /^(rate|mrp)$/,
    },
    {
      name: 'model_codes',
      optional: true,
      aliases: /^(modelcode|fits(models)?)$/,
      weakAliases: /^models?$/,
    },
    {name: 'active', optional: true, aliases: /^isactive$/},
    {name: 'hsn', optional: true, aliases: /^hsn(sac)?(code|no)?$/},
  ],
  serials: [
    {name: 'serial', aliases: /^(pump|product)?serial(no)?$/},
    {
      name: 'model_code',
      aliases: /^modelno$/,
      weakAliases: /^(model|(item|product)code)$/,
    },
    {
      name: 'mfg_date',
      type: 'day',
      aliases: /^(dateof)?(mf[gd]|manufactur(e|ed|ing))(date|dt|on)?$/,
    },
    {
      name: 'dealer_login_id',
      optional: true,
      aliases: /^dealerlogin$/,
      weakAliases: /^dealer(id|code)?$/,
    },
    {name: 'status', optional: true, aliases: /^stockstatus$/},
  ],
  users: [
    {name: 'login_id', aliases: /^login$/, weakAliases: /^user(id|name)$/},
    {
      name: 'name',
      aliases: /^fullname$/,
      weakAliases: /^(party|firm|dealer|customer)name$/,
    },
    {
      name: 'mobile',
      aliases: /^mob(ile)?(no)?$/,
      weakAliases: /^(phone(no)?|contactno)$/,
    },
    {name: 'role', aliases: /^user(role|type)$/},
    {name: 'branch', aliases: /^branchname$/},
    {name: 'language', optional: true},
    {name: 'email', optional: true, aliases: /^email(id|address)$/},
  ],
};
