import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

export default function Progress({ message, detail, onCancel }) {
    return (
        <Stack style={styles.progress}>
            <ActivityIndicator size="large" color={useColors().primary} aria-label={message ?? 'Loading'} />
            {message && (
                <Text variant="strong" center aria-live="polite">
                    {message}
                </Text>
            )}
            {detail && (
                <Text tone="soft" center>
                    {detail}
                </Text>
            )}
            {onCancel && <Button label="Cancel" variant="tint" onPress={onCancel} />}
        </Stack>
    );
}

const styles = StyleSheet.create({
    progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
});
