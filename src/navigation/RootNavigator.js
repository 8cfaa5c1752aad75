import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { createOverlays, OverlayContext, useOverlays } from '../context/OverlayContext';
import { useColors } from '../context/ThemeContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import AppTabs from './AppTabs';
import { useLaterParts } from './later';
import LaterScreen from './LaterScreen';
import { LINKING, PUSHED } from './routes';
import { screenLayout } from './screenLayout';
import { useWarmUp } from './useWarmUp';

const Stack = createStackNavigator();
const DOCUMENT_TITLE = {
    formatter: (options, route) => `${options?.title ?? route?.name ?? 'Today'} · Bellbook`,
};

function UnderOverlays({ children }) {
    const Host = useLaterParts()?.OverlayHost;
    const overlays = useOverlays();
    // A phone's screen reader has to be kept from what lies under a sheet. A browser's dialog does that itself.
    const covered = useSyncExternalStore(
        overlays.subscribe,
        () => Platform.OS !== 'web' && Boolean(overlays.getState().sheet),
    );
    return (
        <>
            <View style={{ flex: 1 }} collapsable={false} aria-hidden={covered}>
                {children}
            </View>
            {Host && <Host />}
        </>
    );
}

export default function RootNavigator() {
    const colors = useColors();
    const [overlays] = useState(createOverlays);
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
        [colors],
    );
    const screenOptions = {
        headerShown: false,
        cardStyle: { flex: 1 },
        // Said outright, or turning the animation off would take the swipe with it.
        gestureEnabled: Platform.OS === 'ios',
        ...(useReducedMotion() && { animation: 'none' }),
    };
    useWarmUp();

    return (
        <OverlayContext value={overlays}>
            <NavigationContainer linking={LINKING} theme={theme} documentTitle={DOCUMENT_TITLE}>
                <UnderOverlays>
                    <Stack.Navigator screenLayout={screenLayout} screenOptions={screenOptions}>
                        <Stack.Screen name="Tabs" component={AppTabs} />
                        {Object.entries(PUSHED).map(([name, { title }]) => (
                            <Stack.Screen
                                key={name}
                                name={name}
                                component={LaterScreen}
                                options={{ title }}
                            />
                        ))}
                    </Stack.Navigator>
                </UnderOverlays>
            </NavigationContainer>
        </OverlayContext>
    );
}
