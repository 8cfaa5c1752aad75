import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/common/FormScreen';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import FieldError from '../../components/fields/FieldError';
import TextField from '../../components/fields/TextField';
import PeriodFields from '../../components/grades/PeriodFields';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import MenuSheet from '../../components/sheets/MenuSheet';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { useOverlays } from '../../context/OverlayContext';
import { fieldsOfPart, useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { useActiveCourses, useRecords } from '../../hooks/useRecords';
import { useGradebook, useGradebooks } from '../../hooks/useReports';
import { saveEvaluation } from '../../store/changes/evaluation';
import { removeAt, replaceAt } from '../../utils/common/lists';
import { countLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import {
    categoryIdsOf,
    copyOfSetup,
    nextPeriod,
    scaleProblems,
    setupIsValid,
    setupOf,
    startingSetup,
    withMiddlePassMark,
} from '../../utils/grades/evaluation';

const SCALE_FIELDS = { min: 'Minimum', max: 'Maximum', passMark: 'Pass mark' };

function StartingNote({ onCopy }) {
    const { openSheet } = useOverlays();
    const courses = useActiveCourses();
    const items = useGradebooks(courses.map(({ id }) => id)).flatMap(({ scale, pages }, index) =>
        scale
            ? {
                  course: courses[index],
                  label: courseTitle(courses[index]),
                  onPress: () => onCopy(copyOfSetup(setupOf(scale, pages))),
              }
            : [],
    );
    const copy = {
        label: 'Copy another course’s',
        onPress: () => openSheet(<MenuSheet title="Copy the setup of" items={items} />),
    };
    return (
        <Notice
            tone="primary"
            icon="hint"
            message="A starting setup. Change whatever doesn’t fit."
            actions={items.length > 0 ? [copy] : []}
        />
    );
}

export default function EvaluationScreen({ course }) {
    const dispatch = useDispatch();
    const { openSheet, toast } = useOverlays();
    const today = useToday();
    const gradebook = useGradebook(course.id);
    const grades = useRecords('grades', course.id);
    const [saved] = useState(gradebook.scale && setupOf(gradebook.scale, gradebook.pages));

    const [passMarkChosen, setPassMarkChosen] = useState(Boolean(saved));

    async function save(setup) {
        await dispatch(saveEvaluation(course.id, saved, setup));
        toast('Evaluation saved');
        leave();
    }

    const form = useForm({
        initial: saved ?? startingSetup(today),
        validate: (setup) => ({ setup: !setupIsValid(setup, grades) }),
        onSubmit(setup) {
            const kept = new Set(categoryIdsOf(setup));
            // Another device may have scores in a category that looks empty here.
            if (!saved || categoryIdsOf(saved).every((id) => kept.has(id))) return save(setup);
            const lost = gradebook.pages
                .flatMap(({ assessments }) => assessments)
                .filter(({ categoryId }) => !kept.has(categoryId));

            return openSheet(
                <ConfirmSheet
                    title={
                        lost.length > 0
                            ? `Delete ${countLabel(lost.length, 'assessment')}?`
                            : 'Delete what you removed?'
                    }
                    message="A period or category takes its assessments and scores with it, on all your devices. This can’t be undone."
                    confirmLabel="Delete and save"
                    onConfirm={() => save(setup)}
                />,
            );
        },
    });
    const leave = useLeaveGuard(form.dirty);
    const { scale, periods } = form.values;
    const scaleField = fieldsOfPart(scale, {}, (next) => {
        const chosen = passMarkChosen || next.passMark !== scale.passMark;
        setPassMarkChosen(chosen);
        form.set({ scale: chosen ? next : withMiddlePassMark(next) });
    });
    function copySetup(setup) {
        setPassMarkChosen(true);
        form.set(setup);
    }
    const setPeriods = (next) => form.set({ periods: next });

    return (
        <FormScreen
            title="Evaluation setup"
            subtitle={courseTitle(course)}
            form={form}
            submitLabel="Save evaluation"
        >
            {!saved && <StartingNote onCopy={copySetup} />}
            <Section padded title="Scale">
                <Columns minWidth={72} gap="sm">
                    {Object.entries(SCALE_FIELDS).map(([name, label]) => (
                        <TextField
                            key={name}
                            number
                            inputMode="decimal"
                            label={label}
                            {...scaleField(name)}
                        />
                    ))}
                </Columns>
                {form.tried &&
                    Object.entries(scaleProblems(scale, grades)).map(([name, problem]) => (
                        <FieldError
                            key={name}
                            message={
                                Number.isFinite(scale[name])
                                    ? problem
                                    : `${SCALE_FIELDS[name]}: enter a number`
                            }
                        />
                    ))}
            </Section>
            {periods.map((period, index) => (
                <PeriodFields
                    key={period.id ?? index}
                    period={period}
                    number={index + 1}
                    showErrors={form.tried}
                    onChange={(next) => setPeriods(replaceAt(periods, index, next))}
                    onRemove={() => setPeriods(removeAt(periods, index))}
                />
            ))}
            <Button
                variant="tint"
                icon="plus"
                label="Add period"
                onPress={() => setPeriods([...periods, nextPeriod(periods, today)])}
            />
        </FormScreen>
    );
}
