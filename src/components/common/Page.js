import { KeyboardAvoidingView, Platform } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';

/** The paper under a whole screen. Drawn edge to edge, Android no longer makes room for the keyboard by itself. */
export default function Page({ children }) {
    return (
        <KeyboardAvoidingView behavior="padding" role="main" style={useStyles().page}>
            {children}
        </KeyboardAvoidingView>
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
