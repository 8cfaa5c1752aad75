import Papa from 'papaparse';

// Papa's own pattern misses a formula that spans lines or follows a space.
const FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** The byte-order mark is what makes Excel read accents as Unicode. */
export const toCsv = (rows) =>
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, {
        escapeFormulae: FORMULA,
        // A spreadsheet set to split on these would otherwise start a new cell inside a name.
        quotes: (value) => /[;\t]/.test(value),
    });
