import { useContext, useEffect } from 'react';
import { SheetContext } from '../../context/OverlayContext';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** What `openSheet` shows. While it is `unsaved`, closing it asks first. */
export default function Sheet({ title, subtitle, unsaved = false, children }) {
    const { setUnsaved, requestClose } = useContext(SheetContext);
    useEffect(() => setUnsaved(unsaved), [setUnsaved, unsaved]);
    useUnloadGuard(unsaved);
    return (
        <Stack>
            <Stack row top>
                <Stack fill gap="none">
                    <Text role="heading" aria-level={2} variant="heading">
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="small" tone="soft">
                            {subtitle}
                        </Text>
                    ) : null}
                </Stack>
                <IconButton icon="close" label="Close" onPress={requestClose} />
            </Stack>
            {children}
        </Stack>
    );
}
