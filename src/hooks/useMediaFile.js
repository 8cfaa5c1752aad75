import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** { bytes } or { missing }, and neither while it is being read or when there is no key. */
export function useMediaFile(fileKey) {
    const { mediaStore } = useServices();
    const [file, setFile] = useState({});
    useEffect(() => {
        if (!fileKey) return;
        Promise.resolve(mediaStore?.get(fileKey)).then(
            (bytes) => setFile({ bytes, missing: !bytes }),
            () => setFile({ missing: true }),
        );
    }, [mediaStore, fileKey]);
    return file;
}
