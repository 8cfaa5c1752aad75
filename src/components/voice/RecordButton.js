import { Pressable } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { useRecorder } from '../../hooks/useRecorder';
import { permissionSettings } from '../../services/device';
import { RADIUS, SPACE } from '../../theme/theme';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Text from '../common/Text';

const LABELS = {
    idle: 'Hold to speak',
    recording: 'Listening. Release to send',
    tooShort: 'Keep holding while you speak',
    failed: 'The microphone didn’t start. Hold to try again',
};
// A screen reader can't hold, so its activation starts and stops instead.
const ACTIONS = [{ name: 'activate' }];

export default function RecordButton({ disabled, onStart, onRecorded }) {
    const styles = useStyles();
    const { state, start, stop } = useRecorder(onRecorded);

    if (state === 'denied') {
        const actions = permissionSettings.open
            ? [{ label: 'Open settings', onPress: permissionSettings.open }]
            : [];
        return (
            <Notice
                tone="late"
                icon="mic"
                message={`Bellbook isn’t allowed to use the microphone. Allow it ${permissionSettings.where}, or type your request.`}
                actions={actions}
            />
        );
    }

    function begin() {
        onStart();
        start();
    }

    return (
        <Pressable
            role="button"
            disabled={disabled}
            onPressIn={begin}
            onPressOut={() => stop()}
            // Without a handler, a long touch in a browser opens its menu and ends the press.
            onLongPress={() => {}}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={() => (state === 'recording' ? stop() : begin())}
            style={[styles.button, state === 'recording' && styles.recording, disabled && styles.disabled]}
        >
            <Icon name="mic" tone="onPrimary" size={24} />
            <Text variant="strong" tone="onPrimary" aria-live="polite">
                {LABELS[state]}
            </Text>
        </Pressable>
    );
}

const useStyles = themedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        minHeight: 72,
        padding: SPACE.md,
        borderRadius: RADIUS.lg,
        backgroundColor: colors.primary,
        userSelect: 'none',
    },
    recording: { backgroundColor: colors.absent },
    disabled: { opacity: 0.45 },
}));
