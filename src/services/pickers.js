import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { files } from './files';

const LONGEST_SIDE = 2000;

/** Resolves to what `read` makes of the picked { name, size, readBytes }, or to undefined if cancelled. */
export async function pickFile(read) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return undefined;
    const [{ name, size, uri }] = assets;
    return read({ name, size, readBytes: () => files.readUri(uri) }).finally(() => files.discard(uri));
}

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** A base64 JPEG, or undefined if cancelled. Re-encoding drops the photo's location, and no copy is left behind. */
export async function pickPhoto(source) {
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: ['images'] });
    if (!assets) return undefined;
    const [{ uri, width, height }] = assets;
    try {
        const editing = ImageManipulator.manipulate(uri);
        if (Math.max(width, height) > LONGEST_SIDE)
            editing.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
        const saved = await (
            await editing.renderAsync()
        ).saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
        await files.discard(saved.uri);
        return saved.base64;
    } finally {
        await files.discard(uri);
    }
}
