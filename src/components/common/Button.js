import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { themedStyles, useColors } from '../../context/ThemeContext';
import { RADIUS, SPACE, TOUCH } from '../../theme/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONES = { primary: 'onPrimary', tint: 'primary', danger: 'absent', link: 'primary' };

/** In a row, `grow` takes the spare room, and `beside` does so only when it has wrapped onto its own line. */
export default memo(function Button({
    label,
    icon,
    variant = 'primary',
    tone = TONES[variant],
    busy,
    grow,
    beside,
    ...rest
}) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Touchable
            aria-busy={busy}
            style={[styles.button, styles[variant], grow && styles.grow, beside && styles.beside]}
            {...rest}
        >
            {busy ? (
                <ActivityIndicator color={colors[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} tone={tone} size={18} />
            )}
            <Text variant="strong" tone={tone} center>
                {label}
            </Text>
        </Touchable>
    );
});

const useStyles = themedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        minHeight: 48,
        flexShrink: 1,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.md,
    },
    primary: { backgroundColor: colors.primary },
    tint: { backgroundColor: colors.primaryTint },
    danger: { backgroundColor: colors.absentTint },
    link: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 0, gap: 6 },
    grow: { flexGrow: 100 },
    beside: { flexGrow: 1 },
}));
