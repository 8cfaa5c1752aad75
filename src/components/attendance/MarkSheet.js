import { STATUSES } from '../../config/choices';
import { useOverlays } from '../../context/OverlayContext';
import { useOpen } from '../../hooks/useOpen';
import { longDateLabel } from '../../utils/common/dateLabels';
import { fullName } from '../../utils/common/names';
import { problemsOf } from '../../utils/records/fields';
import Button from '../common/Button';
import Chips from '../fields/Chips';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';

const validate = ({ status, note, minutesLate }) =>
    problemsOf('attendanceMarks', status === 'late' ? { note, minutesLate } : { note });

export default function MarkSheet({
    student,
    date,
    mark: { status, note, minutesLate },
    submitLabel,
    onSubmit,
}) {
    const { closeSheet } = useOverlays();
    const open = useOpen();
    function openProfile() {
        closeSheet();
        open.student(student);
    }
    return (
        <FormSheet
            title={fullName(student)}
            subtitle={longDateLabel(date)}
            initial={{ status, note, minutesLate }}
            validate={validate}
            submitLabel={submitLabel}
            onSubmit={onSubmit}
        >
            {({ field, values, dirty }) => (
                <>
                    <Chips label="Status" options={Object.entries(STATUSES)} {...field('status')} />
                    {values.status === 'late' && (
                        <TextField number label="Minutes late" {...field('minutesLate')} />
                    )}
                    <TextField label="Note" {...field('note')} />
                    {!dirty && (
                        <Button
                            variant="link"
                            label={`${student.firstName}’s history`}
                            onPress={openProfile}
                        />
                    )}
                </>
            )}
        </FormSheet>
    );
}
