import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLayout } from '../../hooks/useLayout';
import { useOpen } from '../../hooks/useOpen';
import { useStableCallback } from '../../hooks/useStableCallback';
import { saveRecord } from '../../store/edit';
import { messageOf } from '../../utils/common/errors';
import { fullName, withSharedShortNames } from '../../utils/common/names';
import { parseNumber } from '../../utils/common/values';
import { averageLabel } from '../../utils/grades/averages';
import { scoreProblem } from '../../utils/grades/evaluation';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Grid from '../grid/Grid';
import NameCell from '../grid/NameCell';
import ScoreCell, { cellKey } from './ScoreCell';

export default function GradeGrid({ page, scale, students, matches, onEditAssessment, onRejection }) {
    const dispatch = useDispatch();
    const open = useOpen();
    const { cramped } = useLayout();
    const [inputs] = useState(() => new Map());
    const [edited, setEdited] = useState();
    const namesakes = useMemo(() => withSharedShortNames(students), [students]);
    const shown = students.filter(matches);

    // `letGo` has the cell drop what was typed. A failed write keeps it, for another try.
    const commit = useStableCallback(async (student, assessment, typed, letGo) => {
        const cell = cellKey(assessment, student);
        const score = parseNumber(typed);
        const problem = scoreProblem(score, scale);
        onRejection(cell, problem && `“${typed}” wasn’t saved for ${fullName(student)}. ${problem}.`);
        if (problem) return letGo();
        try {
            await dispatch(
                saveRecord('grades', undefined, {
                    courseId: student.courseId,
                    assessmentId: assessment.id,
                    studentId: student.id,
                    score,
                }),
            );
            return letGo();
        } catch (error) {
            return onRejection(cell, messageOf(error));
        }
    });

    const moveDown = useStableCallback((student, assessment) => {
        const below = inputs.get(cellKey(assessment, shown[shown.indexOf(student) + 1]));
        if (below) below.focus();
        else inputs.get(cellKey(assessment, student)).blur();
    });

    const heading = (assessment) => (
        <Touchable
            aria-label={`Edit ${assessment.name}`}
            onPress={() => onEditAssessment(assessment)}
            style={styles.heading}
        >
            <Text variant="tinyStrong" center numberOfLines={2}>
                {assessment.name}
            </Text>
            <Text variant="tiny" tone="soft" center numberOfLines={1}>
                {page.categories.find(({ id }) => id === assessment.categoryId).name}
            </Text>
        </Touchable>
    );

    function average(student) {
        const value = page.averageOf(student.id);
        return (
            <Text
                variant="smallStrong"
                tone={value < scale.passMark ? 'absent' : 'text'}
                center
                testID={`Average of ${fullName(student)}`}
            >
                {averageLabel(value)}
            </Text>
        );
    }

    return (
        <Grid
            label="Gradebook"
            startAtEnd
            editedRow={shown.indexOf(edited)}
            headingHeight={60}
            rows={shown}
            rowKey={({ id }) => id}
            columns={page.assessments}
            columnKey={({ id }) => id}
            lead={{
                width: 80,
                render: (student, width) => (
                    <NameCell
                        student={student}
                        width={width}
                        hasNamesake={namesakes.has(student)}
                        onOpen={open.student}
                    />
                ),
            }}
            cell={{
                width: cramped ? 84 : 68,
                heading,
                render: (student, assessment) => (
                    <ScoreCell
                        student={student}
                        assessment={assessment}
                        score={page.scoreOf(assessment.id, student.id)}
                        scale={scale}
                        inputs={inputs}
                        onCommit={commit}
                        onEnter={moveDown}
                        onFocus={setEdited}
                    />
                ),
            }}
            total={{
                width: 60,
                heading: (
                    <Text variant="tiny" tone="soft" center>
                        Average
                    </Text>
                ),
                render: average,
            }}
        />
    );
}

const styles = StyleSheet.create({ heading: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 } });
