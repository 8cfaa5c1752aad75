import Icon from '../components/common/Icon';
import { Box } from '../components/common/primitives';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { themedStyles } from '../context/ThemeContext';
import { useLayout } from '../hooks/useLayout';
import { RADIUS, SPACE } from '../theme/theme';
import { TABS } from './routes';

/** Along the bottom on a phone, and a side rail at a desk. */
export default function AppTabBar({ state, navigation, insets }) {
    const styles = useStyles();
    const { desk, cramped } = useLayout();
    return (
        <Box role="navigation" style={[desk ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}>
            {desk && (
                <Text variant="heading" style={[styles.brand, { marginTop: insets.top }]}>
                    Bellbook
                </Text>
            )}
            <Box role="tablist" style={!desk && styles.tabs}>
                {state.routes.map(({ name }, index) => {
                    const selected = index === state.index;
                    const tone = selected ? 'primary' : 'soft';
                    const [plain, strong] = desk ? ['body', 'strong'] : ['tiny', 'tinyStrong'];
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            aria-label={name}
                            aria-selected={selected}
                            onPress={() => navigation.navigate(name, undefined, { merge: true })}
                            style={desk ? [styles.railTab, selected && styles.current] : styles.tab}
                        >
                            <Icon name={TABS[name].icon} tone={tone} size={22} />
                            {(selected || !cramped) && (
                                <Text variant={selected ? strong : plain} tone={tone}>
                                    {name}
                                </Text>
                            )}
                        </Touchable>
                    );
                })}
            </Box>
        </Box>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
    tabs: { flexDirection: 'row' },
    tab: { flexGrow: 1, minWidth: 48, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
    rail: {
        minWidth: 200,
        padding: SPACE.md,
        backgroundColor: colors.card,
        borderRightWidth: 1,
        borderColor: colors.line,
    },
    brand: { padding: SPACE.md, paddingBottom: SPACE.xl },
    railTab: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: 48,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.md,
    },
    current: { backgroundColor: colors.primaryTint },
}));
