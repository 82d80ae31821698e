/** A family of pumps that shares its parts. */
export interface Series {
  code: string;
  name: string;
  category: string;
  hps: number[];
  /** The fewest and the most stages. */
  stages: [number, number];
  metresPerStage: number;
  /** How dear its parts are, beside those of V6. */
  dearness: number;
  modelCount: number;
}

const SMALL = [0.5, 0.75, 1, 1.5, 2];
const MIDDLE = [3, 4, 5, 6, 7.5, 10];
const LARGE = [12.5, 15, 17.5, 20, 25, 30];

// prettier-ignore
export const SERIES: Series[] = [
  {code: 'V3', name: 'V3 Borewell', category: 'Borewell', hps: SMALL, stages: [8, 40], metresPerStage: 3, dearness: 0.4, modelCount: 200},
  {code: 'V4', name: 'V4 Borewell', category: 'Borewell', hps: [...SMALL, 3, 4, 5], stages: [6, 50], metresPerStage: 5, dearness: 0.55, modelCount: 480},
  {code: 'V5', name: 'V5 Borewell', category: 'Borewell', hps: MIDDLE, stages: [4, 30], metresPerStage: 7, dearness: 0.8, modelCount: 240},
  {code: 'V6', name: 'V6 Borewell', category: 'Borewell', hps: [...MIDDLE, ...LARGE], stages: [3, 36], metresPerStage: 9, dearness: 1, modelCount: 620},
  {code: 'V8', name: 'V8 Borewell', category: 'Borewell', hps: [10, ...LARGE, 40, 50], stages: [2, 16], metresPerStage: 15, dearness: 2.2, modelCount: 300},
  {code: 'HO', name: 'Horizontal Openwell', category: 'Openwell', hps: [...SMALL, ...MIDDLE], stages: [1, 2], metresPerStage: 24, dearness: 0.8, modelCount: 120},
  {code: 'VO', name: 'Vertical Openwell', category: 'Openwell', hps: [...MIDDLE, ...LARGE], stages: [2, 8], metresPerStage: 18, dearness: 1.3, modelCount: 180},
  {code: 'MB', name: 'Monoblock', category: 'Monoblock', hps: [...SMALL, ...MIDDLE], stages: [1, 2], metresPerStage: 22, dearness: 0.6, modelCount: 110},
  {code: 'SL', name: 'Solar', category: 'Solar', hps: [1, 2, 3, 5, 7.5, 10], stages: [4, 24], metresPerStage: 7, dearness: 1.1, modelCount: 190},
  {code: 'DW', name: 'Dewatering', category: 'Dewatering', hps: [1, 2, ...MIDDLE, 15, 20], stages: [1, 1], metresPerStage: 16, dearness: 1.5, modelCount: 60},
];

/** Builds of one pump: the suffix of its code, that of its name, and its impeller. */
export const BUILDS = [
  ['', '', 'Noryl'],
  ['-SS', ' Stainless', 'SS 304'],
  ['-HF', ' High Flow', 'SS 410'],
  ['-HH', ' High Head', 'SS 410'],
  ['-LV', ' Low Voltage', 'Noryl'],
  ['-SG', ' Sand Guard', 'Gunmetal'],
  ['-EC', ' Eco', 'Noryl'],
  ['-HD', ' Heavy Duty', 'Bronze'],
] as const;

export interface PartKind {
  prefix: string;
  name: string;
  /** For a V6 pump, in rupees. */
  price: number;
  types: string[];
  sizes: string[];
  hsn: string;
}

function sizes(unit: string, ...values: number[]): string[] {
  return values.map(value => `${value} ${unit}`);
}

const METALS = ['bronze', 'cast iron', 'gunmetal', 'SS 304', 'SS 410'];
const STEELS = ['SS 304', 'SS 410', 'SS 431', 'EN8'];
const RUBBERS = ['nitrile', 'neoprene', 'EPDM', 'silicone'];
const FLOWS = ['radial', 'mixed flow', 'stainless', 'bronze', 'Noryl'];
const DUTIES = ['standard', 'heavy duty', 'low voltage'];
const BORES = sizes('mm', 14, 16, 18, 20, 22, 25, 28, 30, 32, 36, 40, 45);
const WIDTHS = sizes('mm', 62, 68, 74, 80, 86, 92, 98, 104, 110, 118, 126, 140);
const LENGTHS = sizes('mm', 240, 300, 360, 420, 480, 560, 640, 720, 860, 980);
const OUTLETS = sizes('mm', 25, 32, 40, 50, 65, 75, 100);
const POWERS = sizes('HP', 1, 2, 3, 5, 7.5, 10, 15, 20);
const CABLES = sizes('sq mm', 1.5, 2.5, 4, 6, 10, 16);
const CURRENTS = sizes('A', 6, 9, 12, 16, 25, 32, 40);

function kinds(
  hsn: string,
  rows: [string, string, number, string[], string[]][],
): PartKind[] {
  return rows.map(([prefix, name, price, types, range]) => ({
    prefix,
    name,
    price,
    types,
    sizes: range,
    hsn,
  }));
}

export const PART_KINDS = [
  ...kinds('84139190', [
    ['IMP', 'Impeller', 560, FLOWS, WIDTHS],
    ['IMP', 'Impeller collet', 85, STEELS, BORES],
    ['IMP', 'Impeller wear ring', 120, METALS, WIDTHS],
    ['IMP', 'Impeller nut', 40, STEELS, BORES],
    ['DIF', 'Diffuser', 420, FLOWS, WIDTHS],
    ['BWL', 'Stage bowl', 780, METALS, WIDTHS],
    ['SHF', 'Pump shaft', 1450, STEELS, LENGTHS],
    ['SHF', 'Shaft sleeve', 140, METALS, BORES],
    ['CPL', 'Coupling', 310, STEELS, BORES],
    ['NRV', 'Non-return valve', 690, METALS, OUTLETS],
    ['HSG', 'Suction housing', 1250, METALS, WIDTHS],
    ['HSG', 'Delivery casing', 1380, METALS, OUTLETS],
    ['STR', 'Strainer', 190, STEELS, WIDTHS],
    ['GRD', 'Sand guard', 75, RUBBERS, BORES],
    ['GRD', 'Cable guard', 160, STEELS, LENGTHS],
    ['FST', 'Tie rod set', 230, STEELS, LENGTHS],
  ]),
  ...kinds('84833000', [
    ['BRG', 'Thrust bearing set', 840, ['carbon', 'fibre', 'ceramic'], WIDTHS],
    ['BRG', 'Bush bearing', 260, ['carbon', 'bronze', 'rubber'], BORES],
    ['BRG', 'Bearing housing', 920, METALS, WIDTHS],
    ['BRG', 'Counter thrust pad', 180, ['carbon', 'fibre', 'PTFE'], WIDTHS],
  ]),
  ...kinds('84842000', [
    ['SEL', 'Mechanical seal', 480, ['carbon', 'ceramic', 'carbide'], BORES],
  ]),
  ...kinds('40169390', [
    ['SEL', 'Oil seal', 65, RUBBERS, BORES],
    ['ORG', 'O-ring', 18, RUBBERS, WIDTHS],
    ['GSK', 'Gasket', 35, RUBBERS, WIDTHS],
    ['DPH', 'Diaphragm', 150, RUBBERS, WIDTHS],
  ]),
  ...kinds('85030090', [
    ['RTR', 'Rotor', 4200, ['copper', 'aluminium', 'brazed'], LENGTHS],
    ['STA', 'Wound stator', 6800, DUTIES, POWERS],
    ['MTR', 'Motor base', 740, METALS, WIDTHS],
    ['MTR', 'Motor shell', 1900, STEELS, LENGTHS],
  ]),
  ...kinds('85369090', [
    ['CJK', 'Cable joint kit', 210, ['heat shrink', 'resin', 'tape'], CABLES],
    ['RLY', 'Overload relay', 620, DUTIES, CURRENTS],
    ['CON', 'Contactor', 880, DUTIES, CURRENTS],
  ]),
  ...kinds('85322990', [
    ['CAP', 'Capacitor', 240, ['start', 'run'], sizes('mfd', 36, 50, 72, 120)],
  ]),
];
