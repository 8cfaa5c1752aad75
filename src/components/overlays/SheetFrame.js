import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Suspense, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext, useOverlays } from '../../context/OverlayContext';
import { themedStyles } from '../../context/ThemeContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { RADIUS, SPACE } from '../../theme/theme';
import Notice from '../common/Notice';
import Progress from '../common/Progress';
import ModalLayer, { SheetInput } from './ModalLayer';

const OPENING = { duration: 160 };

// The library's own handle and ground announce themselves as sliders.
const Ground = ({ style }) => <View style={[style, useStyles().ground]} />;
const Handle = () => <View style={useStyles().handle} />;

export default function SheetFrame({ children }) {
    const styles = useStyles();
    const { closeSheet } = useOverlays();
    const { top, bottom } = useSafeAreaInsets();
    const [unsaved, setUnsaved] = useState(false);
    const [asking, setAsking] = useState(false);
    const scroller = useRef(null);
    const requestClose = useStableCallback(() => {
        if (!unsaved) return closeSheet();
        scroller.current?.scrollTo({ y: 0 });
        return setAsking(true);
    });
    const context = useMemo(() => ({ Input: SheetInput, setUnsaved, requestClose }), [requestClose]);

    return (
        <ModalLayer onRequestClose={requestClose}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={[StyleSheet.absoluteFill, styles.scrim]}
                onPress={requestClose}
            />
            <View style={styles.column}>
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    animationConfigs={OPENING}
                    topInset={top + SPACE.xl}
                    enablePanDownToClose={!unsaved}
                    enableContentPanningGesture={false}
                    // Room to over-drag is hidden padding, which a browser would scroll into view with a focused field.
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    keyboardBlurBehavior="restore"
                    backgroundComponent={Ground}
                    handleComponent={Handle}
                    onClose={closeSheet}
                >
                    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
                        <View style={[styles.content, { paddingBottom: bottom + SPACE.edge }]}>
                            {asking && (
                                <Notice
                                    tone="late"
                                    message="Close without saving?"
                                    actions={[
                                        { label: 'Discard', onPress: closeSheet },
                                        { label: 'Keep editing', onPress: () => setAsking(false) },
                                    ]}
                                />
                            )}
                            <SheetContext value={context}>
                                <Suspense fallback={<Progress />}>{children}</Suspense>
                            </SheetContext>
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </View>
        </ModalLayer>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { backgroundColor: colors.scrim, opacity: 0.55 },
    column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center', pointerEvents: 'box-none' },
    ground: {
        backgroundColor: colors.page,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: colors.line,
        pointerEvents: 'none',
    },
    handle: {
        width: 36,
        height: 4,
        borderRadius: 2,
        alignSelf: 'center',
        marginVertical: SPACE.md,
        backgroundColor: colors.outline,
    },
    content: { paddingHorizontal: SPACE.edge, gap: SPACE.md },
}));
