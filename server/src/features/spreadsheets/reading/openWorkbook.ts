import {AppError, IMPORT_LIMITS} from '@pumpsetu/domain';
import {posix} from 'node:path';
import {isDateFormat} from 'numfmt';
import {readWorksheet} from './readWorksheet';
import type {SheetSource} from './sheetSource';
import {
  createTextCollector,
  type CellFormat,
  type WorkbookData,
} from './workbookCells';
import {openXmlArchive, type VisitXml} from './xmlArchive';

interface Relationship {
  id: string | undefined;
  type: string;
  path: string;
}

// A workbook refers to these by `numFmtId` without defining them.
const BUILT_IN_FORMATS = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  12: '# ?/?',
  13: '# ??/??',
  14: 'dd/mm/yyyy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'dd/mm/yyyy h:mm',
  39: '#,##0.00',
  40: '#,##0.00',
  43: '#,##0.00',
};

async function readRelationships(
  visitXml: VisitXml,
  sourcePath: string,
): Promise<Relationship[]> {
  const {dir, base} = posix.parse(sourcePath);
  const relationships: Relationship[] = [];
  await visitXml(posix.join(dir, '_rels', `${base}.rels`), {
    onOpenTag(tag, getAttribute) {
      if (tag === 'Relationship') {
        relationships.push({
          id: getAttribute('Id'),
          type: posix.basename(getAttribute('Type') ?? ''),
          path: posix.resolve(dir, getAttribute('Target') ?? ''),
        });
      }
    },
  });
  return relationships;
}

async function readSharedStrings(
  visitXml: VisitXml,
  path: string,
): Promise<string[]> {
  const strings: string[] = [];
  const collector = createTextCollector();
  await visitXml(path, {
    onOpenTag: collector.onOpenTag,
    onCloseTag(tag, text) {
      collector.onCloseTag(tag, text);
      if (tag === 'si') {
        strings.push(collector.flushText());
      }
      if (strings.length > IMPORT_LIMITS.cells) {
        throw new AppError('too_much_data');
      }
    },
  });
  return strings;
}

async function readFormats(
  visitXml: VisitXml,
  path: string,
): Promise<CellFormat[]> {
  const patternsById = new Map<unknown, string | undefined>(
    Object.entries(BUILT_IN_FORMATS),
  );
  const formats: CellFormat[] = [];
  let isInCellFormats = false;
  await visitXml(path, {
    onOpenTag(tag, getAttribute) {
      if (tag === 'cellXfs') {
        isInCellFormats = true;
      } else if (tag === 'numFmt') {
        patternsById.set(getAttribute('numFmtId'), getAttribute('formatCode'));
      } else if (tag === 'xf' && isInCellFormats) {
        const pattern = patternsById.get(getAttribute('numFmtId')) || 'General';
        formats.push({pattern, isDate: isDateFormat(pattern)});
      }
    },
    onCloseTag(tag) {
      if (tag === 'cellXfs') {
        isInCellFormats = false;
      }
    },
  });
  return formats;
}

/**
 * Returns the visible worksheets of an XLSX file. read-excel-file is not used
 * because it returns 120 for a cell displayed as 000120, and null for #N/A.
 */
export async function openWorkbook(bytes: Buffer): Promise<SheetSource[]> {
  const visitXml = await openXmlArchive(bytes);
  const root = (await readRelationships(visitXml, '/')).find(
    ({type, path}) => type === 'officeDocument' && path.endsWith('.xml'),
  );
  if (!root) {
    throw new AppError('import_unreadable');
  }
  const relationships = await readRelationships(visitXml, root.path);
  const strings = relationships.find(({type}) => type === 'sharedStrings');
  const styles = relationships.find(({type}) => type === 'styles');
  const workbook: WorkbookData = {
    sharedStrings: strings
      ? await readSharedStrings(visitXml, strings.path)
      : [],
    formats: styles ? await readFormats(visitXml, styles.path) : [],
    uses1904Dates: false,
  };

  const sheets: SheetSource[] = [];
  await visitXml(root.path, {
    onOpenTag(tag, getAttribute) {
      if (
        tag === 'workbookPr' &&
        /1|true/.test(getAttribute('date1904') ?? '')
      ) {
        workbook.uses1904Dates = true;
      } else if (
        tag === 'sheet' &&
        !/hidden/i.test(getAttribute('state') ?? '')
      ) {
        const target = relationships.find(({id}) => id === getAttribute('id'));
        if (target?.type === 'worksheet') {
          sheets.push({
            sheetName: getAttribute('name') ?? '',
            readRows: maxRowCount =>
              readWorksheet(visitXml, target.path, workbook, maxRowCount),
          });
        }
      }
    },
  });
  if (sheets.length === 0) {
    throw new AppError('import_unreadable');
  }
  if (sheets.length > IMPORT_LIMITS.sheets) {
    throw new AppError('too_much_data');
  }
  return sheets;
}
