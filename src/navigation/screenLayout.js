import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { Platform, StyleSheet } from 'react-native';
import CrashGuard from '../components/common/CrashGuard';
import { Box } from '../components/common/primitives';
import Progress from '../components/common/Progress';

// In a browser the other tabs lie under the open one, where the keyboard could still reach them.
function HiddenUnlessFocused({ children }) {
    return <Box style={[styles.fill, !useIsFocused() && styles.hidden]}>{children}</Box>;
}

/** Around every screen: a wait while its files load, and a crash that stays its own. */
export const screenLayout = ({ children, navigation }) => (
    <CrashGuard onLeave={navigation.goBack}>
        <Suspense fallback={<Progress />}>{children}</Suspense>
    </CrashGuard>
);

export const tabLayout = (props) => <HiddenUnlessFocused>{screenLayout(props)}</HiddenUnlessFocused>;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
