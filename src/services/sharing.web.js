import { fileNameFor, MIME_TYPES } from '../utils/documents/fileNames';
import { files, PRINT_FRAME_ID } from './files.web';

const KEEP_DOWNLOAD_MS = 60_000;

export async function shareFile(title, extension, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: MIME_TYPES[extension] }));
    link.download = fileNameFor(title, extension);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_DOWNLOAD_MS);
}

// expo-print would print the app's own screen, so the page is printed from a frame of its own.
async function print({ html }) {
    await files.clearCache();
    const frame = Object.assign(document.createElement('iframe'), {
        id: PRINT_FRAME_ID,
        title: 'Page to print',
        srcdoc: html,
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    frame.contentWindow.print();
}

export const PAGE_OUTPUTS = [
    { icon: 'printer', labelFor: (what) => `Print ${what} or save as PDF`, send: print },
];
