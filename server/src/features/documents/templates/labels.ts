import {LABEL_SHEET, LABELS_PER_SHEET} from '@pumpsetu/domain';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import {A4, buildText, DEFAULT_STYLE, splitGraphemes} from './elements';

export interface PumpLabel {
  serial: string;
  modelName: string;
  hp: number;
  stage: number;
  phase: number;
}

const POINTS_PER_MM = 72 / 25.4;
const {columnCount, rowCount} = LABEL_SHEET;
const WIDTH = LABEL_SHEET.labelWidth * POINTS_PER_MM;
const HEIGHT = LABEL_SHEET.labelHeight * POINTS_PER_MM;
const GAP = LABEL_SHEET.columnGap * POINTS_PER_MM;
const SHEET_LEFT = (A4.width - columnCount * (WIDTH + GAP) + GAP) / 2;
const SHEET_TOP = (A4.height - rowCount * HEIGHT) / 2;

// pdfmake rounds a QR module down to whole points: 21 modules of 3 points.
const QR_SIZE = 63;
const QR_QUIET_ZONE = 12;
const RIGHT_PADDING = 5;
const TEXT_LEFT = QR_SIZE + 2 * QR_QUIET_ZONE;
const TEXT_WIDTH = WIDTH - TEXT_LEFT - RIGHT_PADDING;

const MAX_LARGE_SERIAL_LENGTH = 13;
const MAX_MODEL_NAME_LENGTH = 52;

function truncateModelName(name: string): string {
  const graphemes = splitGraphemes(name);
  return graphemes.length > MAX_MODEL_NAME_LENGTH
    ? `${graphemes.slice(0, MAX_MODEL_NAME_LENGTH).join('')}…`
    : name;
}

function buildCaption(label: PumpLabel): Content[] {
  const {serial, modelName, hp, stage, phase} = label;
  return [
    {
      text: serial,
      bold: true,
      fontSize: serial.length > MAX_LARGE_SERIAL_LENGTH ? 7 : 10.5,
      wordBreak: 'break-all',
    },
    buildText(truncateModelName(modelName), {margin: [0, 2]}),
    {text: `${hp} HP`, bold: true, fontSize: 9},
    `${stage} stage · ${phase} phase`,
  ];
}

/** Positions `label` in cell `index` of its sheet, counting along the rows. */
function buildLabel(label: PumpLabel, index: number): Content {
  const left = SHEET_LEFT + (index % columnCount) * (WIDTH + GAP);
  const top = SHEET_TOP + Math.floor(index / columnCount) * HEIGHT;
  return [
    {
      absolutePosition: {
        x: left + QR_QUIET_ZONE,
        y: top + (HEIGHT - QR_SIZE) / 2,
      },
      qr: label.serial,
      eccLevel: 'M',
      fit: QR_SIZE,
    },
    {
      absolutePosition: {x: left + TEXT_LEFT, y: top + QR_QUIET_ZONE},
      columns: [{width: TEXT_WIDTH, stack: buildCaption(label)}],
    },
  ];
}

export function buildLabelsDocument(labels: PumpLabel[]): TDocumentDefinitions {
  const sheets: Content[] = [];
  for (let start = 0; start < labels.length; start += LABELS_PER_SHEET) {
    sheets.push({
      pageBreak: start === 0 ? undefined : 'before',
      stack: labels.slice(start, start + LABELS_PER_SHEET).map(buildLabel),
    });
  }
  return {
    info: {title: 'QR labels'},
    pageSize: 'A4',
    pageMargins: 0,
    defaultStyle: {
      ...DEFAULT_STYLE,
      fontSize: 7.5,
      lineHeight: 0.9,
      color: 'black',
    },
    content: sheets,
  };
}
