import { useContext } from 'react';
import { Platform, TextInput } from 'react-native';
import { SheetContext } from '../../context/OverlayContext';
import { themedStyles, useColors } from '../../context/ThemeContext';
import { TOUCH, TYPE } from '../../theme/theme';

/** Bare text entry. In a sheet it is the sheet's own input, which keeps itself above the keyboard. */
export default function Input({ label, value, onChange, variant = 'input', style, ...rest }) {
    const styles = useStyles();
    const Entry = useContext(SheetContext)?.Input ?? TextInput;
    return (
        <Entry
            aria-label={label}
            value={value ?? ''}
            onChangeText={onChange}
            autoComplete="off"
            placeholderTextColor={useColors().soft}
            style={[styles.entry, styles[variant], rest.multiline && styles.growing, style]}
            {...rest}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    ...TYPE,
    entry: { color: colors.text, minHeight: TOUCH, minWidth: 0, paddingVertical: 11, paddingHorizontal: 0 },
    growing: { verticalAlign: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
}));
