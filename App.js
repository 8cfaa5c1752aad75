import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/common/CrashGuard';
import GestureRoot from './src/components/common/GestureRoot';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeContext } from './src/context/ThemeContext';
import SessionGate from './src/navigation/SessionGate';
import { FONT_FILES } from './src/theme/fonts';
import { PALETTES } from './src/theme/palettes';

// One element, so that the fonts arriving doesn't render every screen again.
const SCREENS = <SessionGate />;

/** `services` is what `withSession` returns. */
export default function App({ services }) {
    const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    // A browser redraws text when its font arrives. A phone doesn't, so it waits.
    const ready = Platform.OS === 'web' || fontsLoaded || Boolean(fontError);

    return (
        <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeContext value={colors}>
                    <ServicesContext value={services}>
                        <StatusBar style="auto" />
                        <CrashGuard>{ready && SCREENS}</CrashGuard>
                    </ServicesContext>
                </ThemeContext>
            </SafeAreaProvider>
        </GestureRoot>
    );
}
