import { kml, kmlWithFolders } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import ExcelJS from 'exceljs';

/** Any flaw in the XML throws. */
export function readKml(content) {
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    String(content),
    'text/xml',
  );
  return { features: kml(document).features, folders: kmlWithFolders(document).children };
}

/** Each sheet's rows by its name, as objects keyed by the headers. `read` picks what to keep of a cell. */
export async function readWorkbook(content, read = (cell) => cell.value) {
  const book = await new ExcelJS.Workbook().xlsx.load(Buffer.from(content));
  const sheets = book.worksheets.map((sheet) => {
    const titles = sheet.getRow(1).values.slice(1);
    const rows = (sheet.getRows(2, sheet.rowCount - 1) ?? []).map((row) =>
      Object.fromEntries(titles.map((title, at) => [title, read(row.getCell(at + 1))])),
    );
    return [sheet.name, rows];
  });
  return Object.fromEntries(sheets);
}
