import { useEffect } from 'react';
import { Modal, TextInput } from 'react-native';

// A browser moves a field clear of its keyboard by itself.
export const SheetInput = TextInput;

/** Holds the keyboard's focus inside the sheet, and closes on Escape and on the browser's Back. */
export default function ModalLayer({ onRequestClose, children }) {
    useEffect(() => {
        function close(event) {
            // The navigator moves through history too, and that is no reason to close.
            if (!event.userInitiated || event.navigationType !== 'traverse') return;
            event.preventDefault();
            onRequestClose();
        }
        window.navigation?.addEventListener('navigate', close);
        return () => window.navigation?.removeEventListener('navigate', close);
    }, [onRequestClose]);
    return (
        <Modal transparent aria-label="Sheet" onRequestClose={onRequestClose}>
            {children}
        </Modal>
    );
}
