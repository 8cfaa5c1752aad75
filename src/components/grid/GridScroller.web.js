import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../common/primitives';

export function Pinned({ edge, style, children }) {
    return <Box style={[style, styles[edge]]}>{children}</Box>;
}

/** One box that scrolls both ways. `insets` keep a focused cell from hiding under what is pinned. */
export default function GridScroller({
    label,
    width,
    height,
    overflow,
    insets,
    startAtEnd,
    onScroll,
    children,
}) {
    const box = useRef(null);
    useLayoutEffect(() => {
        if (startAtEnd) box.current.scrollLeft = overflow;
    }, [startAtEnd, overflow]);

    return (
        <div
            ref={box}
            role="group"
            aria-label={label}
            style={{
                overflow: 'auto',
                overflowX: overflow > 0 ? 'auto' : 'hidden',
                overscrollBehavior: 'contain',
                scrollbarWidth: 'thin',
                scrollPadding: `${insets.top}px ${insets.right}px 0 ${insets.left}px`,
            }}
            onScroll={({ currentTarget }) =>
                onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
            }
        >
            <Box style={{ position: 'relative', width, height }}>{children}</Box>
        </div>
    );
}

const styles = StyleSheet.create({
    top: { position: 'sticky', top: 0 },
    left: { position: 'sticky', left: 0 },
    right: { position: 'sticky', right: 0 },
});
