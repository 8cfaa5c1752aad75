import { memo, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';
import { useOverlays } from '../../context/OverlayContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { nextPaint } from '../../services/nextPaint';
import SheetFrame from './SheetFrame';
import ToastCard from './ToastCard';

const ABOVE_THE_FOOTER = 84;
const GLANCE_MS = 2000;
const DECIDE_MS = 7000;

function show({ message, failed, onUndo }) {
    function undo() {
        sonner.dismiss();
        onUndo();
    }
    AccessibilityInfo.announceForAccessibility(message);
    sonner.custom(<ToastCard message={message} failed={failed} onUndo={onUndo && undo} />, {
        duration: failed || onUndo ? DECIDE_MS : GLANCE_MS,
    });
}

const Toasts = memo(function Toasts() {
    const { bottom } = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    const overlays = useOverlays();
    const toast = useSyncExternalStore(overlays.subscribe, () => overlays.getState().toast);
    useEffect(() => {
        // The change that a toast reports is drawn first.
        if (toast) nextPaint().then(() => overlays.getState().toast === toast && show(toast));
        else sonner.dismiss();
    }, [overlays, toast]);
    // A toast may name a child, so none outlives its account.
    useEffect(() => () => void sonner.dismiss(), []);
    return (
        <Toaster
            position="bottom-center"
            offset={ABOVE_THE_FOOTER + bottom + keyboardHeight}
            // On iOS that overlay would keep VoiceOver from the app while a toast shows.
            fullWindowOverlay={false}
            visibleToasts={1}
            animation={{ enter: FadeIn, exit: FadeOut }}
            swipeToDismissDirection="left"
        />
    );
});

export default function OverlayHost() {
    const overlays = useOverlays();
    const { sheet, sheetKey } = useSyncExternalStore(overlays.subscribe, overlays.getState);
    return (
        <>
            <Toasts />
            {sheet && <SheetFrame key={sheetKey}>{sheet}</SheetFrame>}
        </>
    );
}
