import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { fileNameFor, MIME_TYPES } from '../utils/documents/fileNames';
import { files, sharedCache } from './files';

// iOS takes its margins from here, and Android from the page's own CSS.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

/** Hands text or bytes to another app, as a file. */
export async function shareFile(title, extension, content) {
    sharedCache().create({ idempotent: true });
    const file = new File(sharedCache(), fileNameFor(title, extension));
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: MIME_TYPES[extension], dialogTitle: title });
}

async function print({ html }) {
    await Print.printAsync({ html, margins }).catch((error) => {
        // iOS rejects when the teacher closes the dialog.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
}

async function sharePdf({ title, html }) {
    const { uri } = await Print.printToFileAsync({ html, margins });
    const bytes = await files.readUri(uri);
    await files.discard(uri);
    await shareFile(title, 'pdf', bytes);
}

/** What this platform can do with a printable { title, html }. */
export const PAGE_OUTPUTS = [
    { icon: 'printer', labelFor: (what) => `Print ${what}`, send: print },
    { icon: 'share', labelFor: (what) => `Share ${what} as PDF`, send: sharePdf },
];
