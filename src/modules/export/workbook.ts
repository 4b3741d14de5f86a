import type { FractionDigits } from '../checkout/types';

// Parts, namespaces and built-in number formats follow ECMA-376.
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Positions in the `cellXfs` of `formatStyles`. */
export const STYLE_INDEXES = {
  number: 0,
  amount: 1,
  date: 2,
  time: 3,
  text: 4,
  header: 5,
};

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};
/** Markup, what XML 1.0 forbids or normalizes, and text that resembles an escape. */
const SPECIAL_CHARACTERS = /[&<>"]|[^\t\n -\ufffd]|_(?=x[\dA-Fa-f]{1,4}_)/g;

export function escapeText(text: string): string {
  return text.replace(
    SPECIAL_CHARACTERS,
    character =>
      ENTITIES[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function openPart(
  rootName: string,
  namespace = 'spreadsheetml/2006/main',
): string {
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n<${rootName} xmlns="${SCHEMAS}/${namespace}">`;
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Built-in formats follow the locale of the reader. */
function formatStyles(fractionDigits: FractionDigits): string {
  const numberFormatIds = [0, fractionDigits === 0 ? 3 : 4, 14, 20, 49, 49];
  const cellFormats = numberFormatIds.map(
    (id, index) =>
      `<xf numFmtId="${id}" fontId="${Number(index === STYLE_INDEXES.header)}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
  );
  const font = '<sz val="11"/><name val="Calibri"/>';
  return (
    `${openPart('styleSheet')}<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>` +
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>' +
    '<borders count="1"><border/></borders>' +
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>' +
    `<cellXfs count="${cellFormats.length}">${cellFormats.join('')}</cellXfs>` +
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>'
  );
}

function formatRelationships(
  parts: { type: string; path: string }[],
  baseDirectory: string,
) {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `${openPart('Relationships', 'package/2006/relationships')}${elements.join('')}</Relationships>`;
}

/** The XML of every part of an .xlsx file except the worksheets, by entry name. */
export function formatWorkbookParts(
  sheetNames: string[],
  fractionDigits: FractionDigits,
): Record<string, string> {
  const workbookPath = 'xl/workbook.xml';
  const stylesPath = 'xl/styles.xml';
  const parts = [
    ...sheetNames.map((_, index) => ({
      type: 'worksheet',
      path: getSheetPath(index),
    })),
    { type: 'styles', path: stylesPath },
  ];
  const overrides = [{ type: 'sheet.main', path: workbookPath }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/${path}" ContentType="${CONTENT_TYPE}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml':
      openPart('Types', 'package/2006/content-types') +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      `<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': formatRelationships(
      [{ type: 'officeDocument', path: workbookPath }],
      '',
    ),
    'xl/_rels/workbook.xml.rels': formatRelationships(parts, 'xl/'),
    [workbookPath]: `${openPart('workbook')}<bookViews><workbookView/></bookViews><sheets xmlns:r="${RELATIONSHIPS}">${sheets.join('')}</sheets></workbook>`,
    [stylesPath]: formatStyles(fractionDigits),
  };
}
