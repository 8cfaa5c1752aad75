import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/theme';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Text from '../common/Text';

export default function ToastCard({ message, failed, onUndo }) {
    const styles = useStyles();
    return (
        <View style={styles.margins}>
            <View style={styles.card}>
                <Icon name={failed ? 'alert' : 'check'} tone={failed ? 'absent' : 'present'} />
                <Text role={failed ? 'alert' : 'status'} style={styles.message}>
                    {message}
                </Text>
                {onUndo && <Button label="Undo" variant="link" onPress={onUndo} />}
            </View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    margins: { alignItems: 'center', paddingHorizontal: SPACE.edge },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        maxWidth: '100%',
        paddingHorizontal: SPACE.lg,
        backgroundColor: colors.card,
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.outline,
        boxShadow: `0 4px 16px ${colors.scrim}40`,
    },
    message: { paddingVertical: SPACE.md },
}));
