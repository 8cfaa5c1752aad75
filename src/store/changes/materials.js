import { mediaKey } from '../../services/mediaStore';
import { deleteRecord, saveRecord } from '../edit';

/** With a `file`, { extension, bytes }, that is stored first, so a record never names a file that wasn't written. */
export const saveMaterial =
    (existing, fields, file) =>
    async (dispatch, getState, { uid, newId, mediaStore }) => {
        const id = existing?.id ?? newId();
        const stored = file && mediaStore ? { fileKey: mediaKey(uid, `${id}.${file.extension}`) } : {};
        if (stored.fileKey) await mediaStore.put(stored.fileKey, file.bytes);
        return dispatch(saveRecord('materials', existing, { ...fields, ...stored, id }));
    };

/** The file's bytes are held in the result, so that Undo can put them back. A file out of reach stays until the account goes. */
export const deleteMaterial =
    (material) =>
    async (dispatch, getState, { mediaStore }) => {
        const bytes = material.fileKey && (await mediaStore?.get(material.fileKey).catch(() => {}));
        const result = await dispatch(deleteRecord('materials', material));
        if (!bytes) return result;
        return mediaStore.remove(material.fileKey).then(
            () => ({ ...result, beforeUndo: () => mediaStore.put(material.fileKey, bytes) }),
            () => result,
        );
    };
