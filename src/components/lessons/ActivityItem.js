import { themedStyles } from '../../context/ThemeContext';
import { textScale } from '../../services/device';
import { RADIUS } from '../../theme/theme';
import { itemProblem } from '../../utils/lessons/planForm';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FieldError from '../fields/FieldError';
import Input from '../fields/Input';
import NumberInput from '../fields/NumberInput';

export default function ActivityItem({ item, name, autoFocus, onChange }) {
    const styles = useStyles();
    const scale = textScale();
    const part = (field) => ({
        label: `${name} ${field}`,
        value: item[field],
        onChange: (value) => onChange({ ...item, [field]: value }),
    });
    return (
        <>
            <Stack row wrap top gap="xs">
                <Input
                    multiline
                    variant="inputStrong"
                    placeholder="Activity"
                    autoFocus={autoFocus}
                    style={[styles.title, { flexBasis: 96 * scale }]}
                    {...part('title')}
                />
                <Box style={styles.minutes}>
                    <Box style={styles.pill}>
                        <Text variant="smallStrong" tone="soft" aria-hidden>
                            min
                        </Text>
                    </Box>
                    <NumberInput
                        variant="inputStrong"
                        style={[styles.number, { width: 76 * scale, paddingRight: 38 * scale }]}
                        {...part('minutes')}
                    />
                </Box>
            </Stack>
            <Input
                multiline
                variant="body"
                placeholder="What happens?"
                style={styles.description}
                {...part('description')}
            />
            <FieldError message={itemProblem('activities', item)} />
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    title: { flexGrow: 1, flexShrink: 1 },
    minutes: { position: 'relative', zIndex: 1 },
    // The field lies over the whole pill, so that all of it is the target.
    pill: {
        position: 'absolute',
        left: 0,
        right: 0,
        top: 6,
        bottom: 6,
        paddingRight: 10,
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        backgroundColor: colors.well,
    },
    number: { textAlign: 'right', zIndex: 1 },
    description: { color: colors.soft, paddingTop: 0, marginTop: -6 },
}));
