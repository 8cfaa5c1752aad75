import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export const SheetInput = BottomSheetTextInput;

// Not a native Modal: iOS can't show a share or print dialog while one is closing.
export default function ModalLayer({ onRequestClose, children }) {
    // A sheet makes room only for a keyboard that its own fields raised.
    useEffect(() => {
        Keyboard.dismiss();
        return Keyboard.dismiss;
    }, []);
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onRequestClose();
            return true;
        });
        return () => subscription.remove();
    }, [onRequestClose]);
    return (
        <View accessibilityViewIsModal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
            {children}
        </View>
    );
}
