import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { textScale } from '../../services/device';
import { SPACE } from '../../theme/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LEAST_TEXT_WIDTH = 96;

/** A line in a card. `trailing` is part of the row; `action` is a control of its own beside it. */
export default function Row({
    title,
    subtitle,
    subtitleTone = 'soft',
    tone,
    plain,
    icon,
    leading,
    course,
    trailing,
    action,
    onPress,
    ...rest
}) {
    const colors = useColors();
    const Main = onPress ? Touchable : View;
    // With large text, what is beside the words drops under them rather than squeezing them.
    const flexBasis = LEAST_TEXT_WIDTH * textScale();
    return (
        <View style={styles.row}>
            <Main
                style={[styles.main, { flexBasis: flexBasis + SPACE.xxl }, action && styles.beforeAction]}
                onPress={onPress}
                {...rest}
            >
                {course !== undefined && (
                    <View
                        style={[
                            styles.bar,
                            { backgroundColor: colors.courses[course?.color] ?? colors.line },
                        ]}
                    />
                )}
                {icon ? <Icon name={icon} tone={tone ?? 'primary'} /> : leading}
                <View style={styles.content}>
                    <View style={[styles.words, { flexBasis }]}>
                        <Text variant={plain ? 'body' : 'strong'} tone={tone}>
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="small" tone={subtitleTone}>
                                {subtitle}
                            </Text>
                        ) : null}
                    </View>
                    {trailing}
                </View>
            </Main>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
    main: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: 54,
        paddingHorizontal: SPACE.lg,
        paddingVertical: 9,
    },
    beforeAction: { paddingRight: 0 },
    bar: { width: 4, borderRadius: 2, alignSelf: 'stretch' },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACE.sm,
        rowGap: SPACE.xs,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    action: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
});
