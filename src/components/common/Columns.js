import { Children } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { Box } from './primitives';
import Stack from './Stack';

/** Equal columns that stack once each would be narrower than `minWidth` at the reader's text size. */
export default function Columns({ minWidth = 140, gap, children }) {
    const { scale } = useLayout();
    return (
        <Stack row wrap top gap={gap}>
            {Children.toArray(children).map((child) => (
                <Box key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * scale }}>
                    {child}
                </Box>
            ))}
        </Stack>
    );
}
