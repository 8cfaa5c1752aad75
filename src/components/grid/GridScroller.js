import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { TOUCH } from '../../theme/theme';

const PinContext = createContext(null);

/** Stays at an `edge` by moving against the scroll, on the native side so that it never lags. */
export function Pinned({ edge, style, children }) {
    return <Animated.View style={[style, useContext(PinContext)[edge]]}>{children}</Animated.View>;
}

export default function GridScroller({
    label,
    width,
    height,
    overflow,
    startAtEnd,
    editedAt,
    onScroll,
    children,
}) {
    const [offset] = useState(() => new Animated.ValueXY());
    const across = useRef(null);
    const down = useRef(null);
    const keyboardHeight = useKeyboardHeight();
    useEffect(() => {
        if (keyboardHeight > 0 && editedAt >= 0) down.current.scrollTo({ y: Math.max(0, editedAt - TOUCH) });
    }, [keyboardHeight, editedAt]);
    const pins = useMemo(
        () => ({
            top: { transform: [{ translateY: offset.y }] },
            left: { transform: [{ translateX: offset.x }] },
            right: { transform: [{ translateX: Animated.subtract(offset.x, overflow) }] },
        }),
        [offset, overflow],
    );
    const scrolling = (axis) => ({
        bounces: false,
        scrollEventThrottle: 16,
        keyboardShouldPersistTaps: 'handled',
        onScroll: Animated.event([{ nativeEvent: { contentOffset: { [axis]: offset[axis] } } }], {
            useNativeDriver: true,
            listener: ({ nativeEvent }) => onScroll({ [axis]: nativeEvent.contentOffset[axis] }),
        }),
    });

    return (
        <Animated.ScrollView ref={down} aria-label={label} {...scrolling('y')}>
            <Animated.ScrollView
                ref={across}
                horizontal
                contentContainerStyle={{ width, height, flexDirection: 'column' }}
                onContentSizeChange={() => startAtEnd && across.current?.scrollToEnd({ animated: false })}
                {...scrolling('x')}
            >
                <PinContext value={pins}>{children}</PinContext>
            </Animated.ScrollView>
        </Animated.ScrollView>
    );
}
