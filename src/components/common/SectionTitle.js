import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Stack from './Stack';
import Text from './Text';

export default memo(function SectionTitle({ title, action }) {
    return (
        <Stack row wrap gap="none" style={styles.row}>
            <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.title}>
                {title}
            </Text>
            {action}
        </Stack>
    );
});

const styles = StyleSheet.create({
    row: { justifyContent: 'space-between', columnGap: 12 },
    title: { paddingVertical: 8 },
});
