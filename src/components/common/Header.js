import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/theme';
import IconButton from './IconButton';
import { Box } from './primitives';
import Stack from './Stack';
import Text from './Text';

/** A `large` title on a tab; a back button beside a small one on a pushed screen. */
export default memo(function Header({ title, subtitle, large, actions }) {
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const { scale, cramped } = useLayout();
    const caption = subtitle ? (
        <Text variant="small" tone="soft" numberOfLines={cramped ? 1 : 2}>
            {subtitle}
        </Text>
    ) : null;
    return (
        <Stack row wrap={large} gap="sm" style={{ paddingTop: top + SPACE.lg }}>
            {!large && <IconButton icon="back" label="Back" onPress={navigation.goBack} />}
            <Box style={[styles.titles, large ? { flexBasis: 96 * scale } : styles.afterBack]}>
                {large && caption}
                <Text
                    role="heading"
                    variant={(large && 'title') || (cramped ? 'strong' : 'heading')}
                    numberOfLines={2}
                >
                    {title}
                </Text>
                {!large && caption}
            </Box>
            {actions ? (
                <Stack row gap="sm">
                    {actions}
                </Stack>
            ) : null}
        </Stack>
    );
});

const styles = StyleSheet.create({
    titles: { flexGrow: 1, flexShrink: 1 },
    afterBack: { flexBasis: 0, paddingLeft: SPACE.xs },
});
