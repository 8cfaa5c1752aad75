import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { saveRecord } from '../../store/edit';
import { deleteWithChildren } from '../../store/sweep';
import { isWithin } from '../../utils/common/dates';
import { problemsOf } from '../../utils/records/fields';
import Button from '../common/Button';
import Chips from '../fields/Chips';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';
import ConfirmSheet from '../sheets/ConfirmSheet';
import FormSheet from '../sheets/FormSheet';

export default function AssessmentSheet({ page: { period, categories }, assessment, today }) {
    const dispatch = useDispatch();
    const { openSheet } = useOverlays();
    const confirmDelete = () =>
        openSheet(
            <ConfirmSheet
                title={`Delete ${assessment.name}?`}
                message="Its scores go too. This can’t be undone."
                confirmLabel="Delete for good"
                onConfirm={() => dispatch(deleteWithChildren('assessments', assessment))}
            />,
        );

    return (
        <FormSheet
            title={assessment ? 'Edit assessment' : 'New assessment'}
            subtitle={period.name}
            initial={
                assessment ?? {
                    courseId: period.courseId,
                    name: '',
                    categoryId: categories[0].id,
                    date: today,
                }
            }
            validate={(values) => problemsOf('assessments', values)}
            submitLabel="Save assessment"
            onSubmit={(values) => dispatch(saveRecord('assessments', assessment, values))}
            after={
                assessment && <Button variant="danger" label="Delete assessment" onPress={confirmDelete} />
            }
        >
            {({ field, values, submit }) => (
                <>
                    <TextField
                        label="Name"
                        placeholder="e.g. Quiz 1"
                        onSubmitEditing={() => submit()}
                        {...field('name')}
                    />
                    <Chips
                        label="Category"
                        options={categories.map(({ id, name }) => [id, name])}
                        {...field('categoryId')}
                    />
                    <DateField
                        label="Date"
                        hint={
                            !isWithin(values.date, period.startDate, period.endDate) &&
                            `This is outside ${period.name}, but will count towards it.`
                        }
                        {...field('date')}
                    />
                </>
            )}
        </FormSheet>
    );
}
