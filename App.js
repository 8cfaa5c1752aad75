import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/common/CrashGuard';
import GestureRoot from './src/components/common/GestureRoot';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeContext } from './src/context/ThemeContext';
import { useFontsReady } from './src/hooks/useFontsReady';
import SessionGate from './src/navigation/SessionGate';
import { PALETTES } from './src/theme/palettes';

/** `services` is what `withSession` returns. */
export default function App({ services }) {
    const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
    const fontsReady = useFontsReady();

    return (
        <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeContext value={colors}>
                    <ServicesContext value={services}>
                        <StatusBar style="auto" />
                        <CrashGuard>{fontsReady && <SessionGate />}</CrashGuard>
                    </ServicesContext>
                </ThemeContext>
            </SafeAreaProvider>
        </GestureRoot>
    );
}
