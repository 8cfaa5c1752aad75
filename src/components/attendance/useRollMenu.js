import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useStableCallback } from '../../hooks/useStableCallback';
import { deleteRoll } from '../../store/changes/attendance';
import { addToRoll, markAll, NO_EDITS } from '../../utils/attendance/rollEdits';
import { fullName } from '../../utils/common/names';
import { problemsOf } from '../../utils/records/fields';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';
import MenuSheet from '../sheets/MenuSheet';
import { useNameOrderItems } from '../students/useNameOrderItems';

export function useRollMenu({ roll, note, students, unlisted, unsaved, change, settle }, onDeleted) {
    const { openSheet } = useOverlays();
    const { undoable } = useEdit();
    const orderItems = useNameOrderItems();

    const markEveryone = (status) => () =>
        change((current) => ({
            ...markAll(roll, current, students, status),
            signingIn: status === 'absent',
        }));

    const editNote = () =>
        openSheet(
            <FormSheet
                title="Note for this roll"
                initial={{ note }}
                validate={(values) => problemsOf('attendanceSessions', values)}
                submitLabel="Done"
                onSubmit={(values, changes) => change((current) => ({ ...current, ...changes }))}
            >
                {({ field }) => (
                    <TextField
                        multiline
                        label="Note"
                        placeholder="e.g. Fire drill at ten"
                        {...field('note')}
                    />
                )}
            </FormSheet>,
        );

    const addItem = (student) => ({
        label: fullName(student),
        onPress: () => change((current) => addToRoll(current, [student])),
    });

    async function remove() {
        await settle(() => undoable(deleteRoll(roll), 'Roll deleted'));
        onDeleted();
    }

    return useStableCallback(() => {
        const items = [
            { icon: 'check', label: 'Mark all present', onPress: markEveryone('present') },
            {
                icon: 'close',
                label: 'Mark all absent',
                detail: 'Then tap Here as each one arrives',
                onPress: markEveryone('absent'),
            },
            orderItems.find(({ selected }) => !selected),
            { icon: 'file', label: note ? 'Edit the note' : 'Add a note', onPress: editNote },
            unlisted.length > 0 && {
                icon: 'addPerson',
                label: 'Add a student to this roll',
                onPress: () =>
                    openSheet(<MenuSheet title="Add to this roll" items={unlisted.map(addItem)} />),
            },
            unsaved && {
                icon: 'undo',
                label: 'Discard unsaved changes',
                onPress: () => change(() => NO_EDITS),
            },
            roll && { icon: 'trash', label: 'Delete this roll', danger: true, onPress: remove },
        ];
        openSheet(<MenuSheet title="This roll" items={items} />);
    });
}
