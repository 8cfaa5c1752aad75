/**
 * Where images and exported decks are kept. The app holds only this interface; whoever deploys it hands
 * an implementation to `createServices`.
 *
 * @typedef {object} MediaStore
 * @property {(key: string, bytes: Uint8Array) => Promise<void>} put
 * @property {(key: string) => Promise<Uint8Array | undefined>} get Undefined for a missing file.
 * @property {(key: string) => Promise<void>} remove Succeeds for a missing file.
 * @property {() => Promise<string[]>} list
 */

/** Keys start with their owner, which is how deleting an account finds its files. */
export const mediaKey = (uid, fileName) => `${uid}/${fileName}`;
