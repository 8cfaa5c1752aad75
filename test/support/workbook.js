import { strToU8, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const rowXml = (row, index) =>
    `<row r="${index + 1}">${row.map((text, column) => `<c r="${'ABCDEFGH'[column]}${index + 1}" t="inlineStr"><is><t>${text}</t></is></c>`).join('')}</row>`;

/** The bytes of a one-sheet .xlsx, with `extraXml` after its rows. */
export const workbookOf = (rows, extraXml = '') =>
    zipSync({
        'xl/workbook.xml': strToU8(
            `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="List" sheetId="1" r:id="one"/></sheets></workbook>`,
        ),
        'xl/_rels/workbook.xml.rels': strToU8(
            `<Relationships><Relationship Id="one" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
        ),
        'xl/worksheets/sheet1.xml': strToU8(
            `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}${extraXml}</sheetData></worksheet>`,
        ),
    });
