import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/theme';
import Icon from './Icon';
import { Box } from './primitives';
import Text from './Text';

export default memo(function Pill({ label, icon, tone = 'soft', bare, minWidth }) {
    const colors = useColors();
    return (
        <Box style={[styles.pill, { minWidth }, !bare && { backgroundColor: colors[`${tone}Tint`] }]}>
            {icon && <Icon name={icon} tone={tone} size={15} />}
            <Text variant="smallStrong" tone={tone}>
                {label}
            </Text>
        </Box>
    );
});

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS.round,
    },
});
