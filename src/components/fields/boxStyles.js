import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/theme';

/** The frame that every kind of field shares. */
export const useBoxStyles = themedStyles((colors) => ({
    box: {
        minHeight: 48,
        paddingHorizontal: SPACE.md,
        backgroundColor: colors.card,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.md,
    },
    invalid: { borderColor: colors.absent },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
