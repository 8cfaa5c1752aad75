import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/theme';
import Page from './Page';

/** A page outside the navigator, such as sign-in. */
export default function CenteredPage({ children }) {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Page>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.content,
                    { paddingTop: top + SPACE.xl, paddingBottom: bottom + SPACE.xl },
                ]}
            >
                {children}
            </ScrollView>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: SPACE.lg,
        width: '100%',
        maxWidth: 440,
        alignSelf: 'center',
        paddingHorizontal: SPACE.edge,
    },
});
