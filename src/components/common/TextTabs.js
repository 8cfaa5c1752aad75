import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { SPACE, TOUCH } from '../../theme/theme';
import Text from './Text';
import Touchable from './Touchable';

const FIT_ON_A_PHONE = 5;
const WIDEST_PHONE = 480;

/** `options` maps each value to its label. */
export default function TextTabs({ options, value, onChange }) {
    const styles = useStyles();
    const crowded = useLayout().width < WIDEST_PHONE && Object.keys(options).length > FIT_ON_A_PHONE;
    const [plain, strong] = crowded ? ['small', 'smallStrong'] : ['tab', 'tabStrong'];
    const scroller = useRef(null);
    const offsets = useRef({});
    const reveal = (option) =>
        scroller.current?.scrollTo({ x: (offsets.current[option] ?? 0) - 2 * TOUCH, animated: false });
    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            style={styles.bar}
            contentContainerStyle={[styles.tabs, crowded && styles.crowded]}
        >
            {Object.entries(options).map(([option, label]) => {
                const selected = option === value;
                return (
                    <View
                        key={option}
                        onLayout={({ nativeEvent }) => {
                            offsets.current[option] = nativeEvent.layout.x;
                            if (selected) reveal(option);
                        }}
                    >
                        <Touchable
                            role="tab"
                            aria-selected={selected}
                            onPress={() => {
                                onChange(option);
                                reveal(option);
                            }}
                            style={[styles.tab, selected && styles.selected]}
                        >
                            <Text variant={selected ? strong : plain} tone={selected ? 'text' : 'soft'}>
                                {label}
                            </Text>
                        </Touchable>
                    </View>
                );
            })}
        </ScrollView>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: { flexGrow: 0, marginHorizontal: -SPACE.edge, borderBottomWidth: 1, borderBottomColor: colors.line },
    tabs: { gap: SPACE.lg - 1, paddingHorizontal: SPACE.edge },
    crowded: { gap: 9, paddingHorizontal: 10 },
    tab: {
        minHeight: TOUCH,
        minWidth: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: colors.text },
}));
