import { StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/theme';
import Button from './Button';
import Icon from './Icon';
import { Box } from './primitives';
import Stack from './Stack';
import Text from './Text';

/** A tinted message, an error by default, with `actions` of { label, onPress }. With no message it is nothing. */
export default function Notice({ message, tone = 'absent', icon = 'alert', actions = [] }) {
    const colors = useColors();
    if (!message) return null;
    return (
        <Box style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Stack row>
                <Icon name={icon} tone={tone} size={18} />
                <Text fill tone={tone} role={tone === 'absent' ? 'alert' : undefined}>
                    {message}
                </Text>
            </Stack>
            {actions.length > 0 && (
                <Box style={styles.actions}>
                    {actions.map((action) => (
                        <Button key={action.label} variant="link" tone={tone} {...action} />
                    ))}
                </Box>
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: RADIUS.md, paddingHorizontal: 14, paddingVertical: 11 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: SPACE.xl,
        marginBottom: -10,
        marginTop: -4,
    },
});
