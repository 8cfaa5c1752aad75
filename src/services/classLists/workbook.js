import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { LIMITS } from '../../config/limits';
import { PlainError } from '../../utils/common/errors';

const CHUNK_BYTES = 4096;
// A cell this far out would have the reader build every empty cell before it.
const FAR_CELL = /<(?:\w+:)?c [^>]{0,200}?\br=["'](?:[A-Z]{3}\d|[A-Z]+\d{5})[^>]{0,200}[^/]>/;

// The sizes that a zip declares can lie, so the bytes are counted as they come.
function refuseIfHuge(bytes) {
    let unzipped = 0;
    const stream = new Unzip((file) => {
        file.ondata = (error, chunk) => {
            unzipped += chunk?.length ?? 0;
        };
        file.start();
    });
    stream.register(UnzipInflate);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        stream.push(bytes.subarray(start, start + CHUNK_BYTES));
        refuseAbove(unzipped);
    }
}

function refuseAbove(size) {
    if (size > LIMITS.unzippedBytes)
        throw new PlainError(
            'This workbook unpacks to more than the limit of 10 MB. Copy the names and paste them.',
        );
}

/** Each sheet's rows, as text. */
export async function readSheets(bytes) {
    refuseIfHuge(bytes);
    let declared = 0;
    const parts = unzipSync(bytes, {
        filter({ name, originalSize }) {
            declared += originalSize;
            refuseAbove(declared);
            return /\.(xml|rels)$/.test(name);
        },
    });
    if (Object.values(parts).some((part) => FAR_CELL.test(strFromU8(part, true)))) {
        throw new PlainError(
            'This workbook reaches past row 9,999 or column ZZ. Copy the names and paste them.',
        );
    }
    // Handed over uncompressed: for a large sheet the reader would otherwise want a Worker, which phones lack.
    const sheets = await readExcelFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ''))));
}
