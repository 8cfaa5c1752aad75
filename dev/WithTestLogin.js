import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../src/components/common/Button';
import Notice from '../src/components/common/Notice';
import { useAction } from '../src/hooks/useAction';
import { PALETTES } from '../src/theme/palettes';
import { TEST_LOGIN } from './testLogin';

/** Puts a one-tap sign-in under the app while nobody is signed in. */
export default function WithTestLogin({ session, children }) {
    const { phase } = useSyncExternalStore(session.subscribe, session.getState);
    const signingIn = useAction(() => session.signIn(TEST_LOGIN));
    return (
        <View style={styles.fill}>
            {children}
            {phase === 'signedOut' && (
                <View role="contentinfo" style={styles.bar}>
                    <Notice message={signingIn.error} />
                    <Button
                        variant="tint"
                        label="Use the test login"
                        busy={signingIn.busy}
                        onPress={signingIn.run}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: { paddingBottom: 16, backgroundColor: PALETTES.light.primaryTint },
});
