import { themedStyles } from '../../context/ThemeContext';
import Icon from './Icon';
import { Box } from './primitives';

export default function CheckMark({ checked }) {
    const styles = useStyles();
    return (
        <Box style={[styles.ring, checked && styles.checked]}>
            {checked && <Icon name="check" tone="onPrimary" size={15} />}
        </Box>
    );
}

const useStyles = themedStyles((colors) => ({
    ring: {
        width: 22,
        height: 22,
        borderRadius: 11,
        borderWidth: 2,
        borderColor: colors.soft,
        alignItems: 'center',
        justifyContent: 'center',
    },
    checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
