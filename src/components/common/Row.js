import { themedStyles } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import Icon from './Icon';
import { Box } from './primitives';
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
    const styles = useStyles();
    const Main = onPress ? Touchable : Box;
    const barred = course !== undefined;

    const main = (
        <Main
            style={[styles.line, styles.main, barred && styles.barred, action && styles.besideAction]}
            {...(onPress && { onPress })}
            {...rest}
        >
            {barred && <Box style={[styles.bar, styles[course?.color]]} />}
            {icon ? <Icon name={icon} tone={tone ?? 'primary'} /> : leading}
            <Box style={styles.words}>
                <Text variant={plain ? 'body' : 'strong'} tone={tone}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="small" tone={subtitleTone}>
                        {subtitle}
                    </Text>
                ) : null}
            </Box>
            {trailing}
        </Main>
    );
    return action ? (
        <Box style={[styles.line, styles.toEnd]}>
            {main}
            {action}
        </Box>
    ) : (
        main
    );
}

const useStyles = themedStyles((colors, scale) => ({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
    toEnd: { justifyContent: 'flex-end' },
    main: {
        columnGap: SPACE.md,
        rowGap: SPACE.xs,
        minHeight: 54,
        paddingLeft: SPACE.lg,
        paddingRight: SPACE.lg,
        paddingVertical: 9,
    },
    // With large text, what is beside the words drops under them rather than squeezing them.
    words: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_TEXT_WIDTH * scale },
    besideAction: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: LEAST_TEXT_WIDTH * scale + SPACE.xxl,
        paddingRight: 0,
    },
    barred: { position: 'relative', paddingLeft: SPACE.xxl },
    bar: {
        position: 'absolute',
        left: SPACE.lg,
        top: 9,
        bottom: 9,
        width: 4,
        borderRadius: 2,
        backgroundColor: colors.line,
    },
    ...Object.fromEntries(
        Object.entries(colors.courses).map(([name, backgroundColor]) => [name, { backgroundColor }]),
    ),
}));
