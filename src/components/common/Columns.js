import { Children } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import Stack from './Stack';

/** Equal columns that stack once each would be narrower than `minWidth` at the reader's text size. */
export default function Columns({ minWidth = 140, gap, children }) {
    const { scale } = useLayout();
    return (
        <Stack row wrap top gap={gap}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * scale }}>
                    {child}
                </View>
            ))}
        </Stack>
    );
}
