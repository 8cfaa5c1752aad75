import { Platform } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { AboveKeyboard } from './primitives';

/** The paper under a whole screen. */
export default function Page({ children }) {
    return (
        <AboveKeyboard role="main" style={useStyles().page}>
            {children}
        </AboveKeyboard>
    );
}

const useStyles = themedStyles((colors) => ({
    page: {
        flex: 1,
        backgroundColor: colors.page,
        // Lets a browser lay out a change on the page without going back up through the navigators.
        ...Platform.select({ web: { position: 'absolute', inset: 0, contain: 'strict' } }),
    },
}));
