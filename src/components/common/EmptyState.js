import { themedStyles } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import Icon from './Icon';
import { Box } from './primitives';
import Stack from './Stack';
import Text from './Text';

/** Its children are the buttons for the next step. */
export default function EmptyState({ icon, title, message, children }) {
    const styles = useStyles();
    return (
        <Stack style={styles.empty}>
            <Box style={styles.badge}>
                <Icon name={icon} tone="primary" size={28} />
            </Box>
            <Text variant="heading" center role="heading" aria-level={2}>
                {title}
            </Text>
            {message ? (
                <Text tone="soft" center>
                    {message}
                </Text>
            ) : null}
            {children}
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    empty: {
        width: '100%',
        maxWidth: 340,
        alignSelf: 'center',
        paddingVertical: SPACE.xxl,
        paddingHorizontal: SPACE.sm,
    },
    badge: {
        width: 64,
        height: 64,
        borderRadius: 32,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primaryTint,
    },
}));
