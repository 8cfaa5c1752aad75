import english from '@tesseract.js-data/eng';
import { createWorker } from 'tesseract.js';

/** The lines of two or more words in a photo, read on this machine. */
export async function readLines(image) {
    // Without a handler, a bad image would end the process rather than reject the call.
    const worker = await createWorker('eng', undefined, {
        langPath: english.langPath,
        cacheMethod: 'none',
        errorHandler: () => {},
    });
    try {
        const { data } = await worker.recognize(image);
        return data.text
            .split('\n')
            .filter((line) => /\p{L}{2,},? +\p{L}{2,}/u.test(line) && line.length < 100);
    } finally {
        await worker.terminate();
    }
}
