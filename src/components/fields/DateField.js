import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { fullDateLabel, timeLabel } from '../../utils/common/dateLabels';
import { dateOf, timeOf, toLocalDate } from '../../utils/common/dates';
import Button from '../common/Button';
import CenteredPage from '../common/CenteredPage';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Field from './Field';
import PickerBox from './PickerBox';

const MODES = {
    date: {
        icon: 'calendar',
        display: 'inline',
        read: dateOf,
        describe: fullDateLabel,
        toMoment: toLocalDate,
    },
    time: {
        icon: 'clock',
        display: 'spinner',
        read: timeOf,
        describe: timeLabel,
        toMoment: (time) => toLocalDate(dateOf(Date.now()), time),
    },
};

/** A date, or with `mode="time"` a time of day, from the phone's own picker. */
export default function DateField({ mode = 'date', value, onChange, optional, ...field }) {
    const { icon, display, read, describe, toMoment } = MODES[mode];
    const [picking, setPicking] = useState(null);

    function open() {
        const moment = value ? toMoment(value) : new Date();
        Keyboard.dismiss();
        if (Platform.OS === 'android')
            DateTimePickerAndroid.open({
                mode,
                value: moment,
                onValueChange: (event, picked) => onChange(read(picked)),
            });
        else setPicking(moment);
    }

    function finish() {
        onChange(read(picking));
        setPicking(null);
    }

    return (
        <Field {...field}>
            <Stack row gap="none">
                <Stack fill>
                    <PickerBox
                        label={field.label}
                        text={value && describe(value)}
                        icon={icon}
                        error={field.error}
                        onPress={open}
                    />
                </Stack>
                {optional && value ? (
                    <IconButton
                        bare
                        icon="close"
                        label={`Clear ${field.label}`}
                        onPress={() => onChange(undefined)}
                    />
                ) : null}
            </Stack>
            {picking && (
                <Modal
                    presentationStyle="pageSheet"
                    animationType="slide"
                    onRequestClose={() => setPicking(null)}
                >
                    <CenteredPage>
                        <Text variant="heading" center>
                            {field.label}
                        </Text>
                        <DateTimePicker
                            mode={mode}
                            display={display}
                            value={picking}
                            onValueChange={(event, picked) => setPicking(picked)}
                        />
                        <Button label="Done" onPress={finish} />
                        <Button label="Cancel" variant="tint" onPress={() => setPicking(null)} />
                    </CenteredPage>
                </Modal>
            )}
        </Field>
    );
}
