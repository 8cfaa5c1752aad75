import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it reloads or closes a page with `unsaved` work. */
export function useUnloadGuard(unsaved) {
    useEffect(() => {
        if (!unsaved || Platform.OS !== 'web') return undefined;
        const ask = (event) => event.preventDefault();
        window.addEventListener('beforeunload', ask);
        return () => window.removeEventListener('beforeunload', ask);
    }, [unsaved]);
}
