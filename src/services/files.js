import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Directory, File, Paths } from 'expo-file-system';

/** Where files wait while another app is given them. */
export const sharedCache = () => new Directory(Paths.cache, 'shared');

function deleteIfPresent(entry) {
    if (entry.exists) entry.delete();
}

export const files = {
    /** A flat folder of named files, private to the app. */
    folder(name) {
        const directory = new Directory(Paths.document, name);
        const file = (fileName) => new File(directory, fileName);
        return {
            list: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
            // Decoded here because File.text() throws on iOS for a write cut in the middle of a letter.
            readTexts: (names) =>
                Promise.all(names.map(async (fileName) => utf8toStringLoose(await file(fileName).bytes()))),
            readBytes: async (fileName) => (file(fileName).exists ? file(fileName).bytes() : undefined),
            async write(fileName, content) {
                directory.create({ idempotent: true, intermediates: true });
                file(fileName).write(content);
            },
            remove: async (fileName) => deleteIfPresent(file(fileName)),
            erase: async () => deleteIfPresent(directory),
        };
    },

    clearCache: async () => deleteIfPresent(sharedCache()),

    /** Removes a temporary file that a picker or the recorder made. */
    discard: async (uri) => deleteIfPresent(new File(uri)),

    readUri: (uri) => new File(uri).bytes(),
};
