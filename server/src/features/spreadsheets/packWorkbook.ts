import {Zip, ZipDeflate} from 'fflate';
import {
  escapeXml,
  MAIN_NAMESPACE,
  buildSheetXml,
  STYLES_XML,
  type PackedSheet,
} from './sheetXml';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATION =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

interface Part {
  /** Relative to xl/. */
  path: string;
  kind: string;
  xml: Iterable<string>;
}

// Excel opens no workbook with a long or repeated tab name, or one with these characters.
function getSheetNames(sheets: PackedSheet[]): string[] {
  const names = sheets.map(({name}) =>
    name
      .replace(/[\\/?*[\]:']/g, ' ')
      .slice(0, 28)
      .trim(),
  );
  const lowerCaseNames = names.map(name => name.toLowerCase());
  return names.map((name, index) =>
    name && lowerCaseNames.indexOf(name.toLowerCase()) === index
      ? name
      : `${name} ${index + 1}`,
  );
}

function buildWorkbookXml(sheets: PackedSheet[]): string[] {
  return [
    `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATION}"><sheets>`,
    ...getSheetNames(sheets).map(
      (name, index) =>
        `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    ),
    '</sheets></workbook>',
  ];
}

function buildRelationshipsXml(targets: Omit<Part, 'xml'>[]): string[] {
  return [
    `<Relationships xmlns="${PACKAGE}/relationships">`,
    ...targets.map(
      ({path, kind}, index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATION}/${kind}" Target="${path}"/>`,
    ),
    '</Relationships>',
  ];
}

function buildContentTypesXml(parts: Part[]): string[] {
  return [
    `<Types xmlns="${PACKAGE}/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(
      ({path, kind}) =>
        `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
    ),
    '</Types>',
  ];
}

/** Compresses each batch of rows as it is written, so the whole XML is never in memory. */
export function packWorkbook(sheets: PackedSheet[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  function addEntry(path: string, xml: Iterable<string>): void {
    const entry = new ZipDeflate(path, {level: 2});
    zip.add(entry);
    entry.push(Buffer.from(DECLARATION));
    for (const chunk of xml) {
      entry.push(Buffer.from(chunk));
    }
    entry.push(new Uint8Array(), true);
  }

  const contents: Part[] = [
    ...sheets.map((sheet, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      kind: 'worksheet',
      xml: buildSheetXml(sheet),
    })),
    {path: 'styles.xml', kind: 'styles', xml: [STYLES_XML]},
  ];
  const parts = [
    {path: 'workbook.xml', kind: 'sheet.main', xml: buildWorkbookXml(sheets)},
    ...contents,
  ];
  addEntry('[Content_Types].xml', buildContentTypesXml(parts));
  addEntry(
    '_rels/.rels',
    buildRelationshipsXml([{path: 'xl/workbook.xml', kind: 'officeDocument'}]),
  );
  addEntry('xl/_rels/workbook.xml.rels', buildRelationshipsXml(contents));
  parts.forEach(({path, xml}) => addEntry(`xl/${path}`, xml));
  zip.end();
  return Buffer.concat(chunks);
}
