import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';
import { fullName } from '../../utils/common/names';
import { parseNumber } from '../../utils/common/values';
import { scoreProblem } from '../../utils/grades/evaluation';
import Input from '../fields/Input';

export const cellKey = (assessment, student) => `${assessment.id} ${student?.id}`;

export default memo(function ScoreCell({
    student,
    assessment,
    score,
    scale,
    inputs,
    onCommit,
    onEnter,
    onFocus,
}) {
    const styles = useStyles();
    const [typed, setTyped] = useState(null);
    const input = useRef(null);
    const key = cellKey(assessment, student);

    const commit = useStableCallback(() => {
        if (typed !== null)
            onCommit(student, assessment, typed, () => setTyped((now) => (now === typed ? null : now)));
    });

    // A score is also kept when its cell scrolls out of the grid or the app is put away.
    useEffect(() => {
        inputs.set(key, input.current);
        return () => {
            inputs.delete(key);
            commit();
        };
    }, [inputs, key, commit]);
    const editing = typed !== null;
    useEffect(() => {
        const subscription = editing ? AppState.addEventListener('change', commit) : undefined;
        return () => subscription?.remove();
    }, [editing, commit]);

    useUnloadGuard(editing);

    // The old score comes back selected after a refusal, or the correction would be typed onto its end.
    useLayoutEffect(() => {
        const field = input.current;
        if (editing || !field.isFocused()) return;
        if (Platform.OS === 'web') field.select();
        else field.setSelection(0, String(score ?? '').length);
    }, [editing, score]);

    // Moving on commits, through the blur. A refused score keeps the focus here instead.
    const submit = () => (scoreProblem(parseNumber(typed), scale) ? commit() : onEnter(student, assessment));

    return (
        <Input
            ref={input}
            label={`${fullName(student)}, ${assessment.name}`}
            // The decimal pad has no minus sign.
            inputMode={scale.min < 0 ? 'text' : 'decimal'}
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            selectTextOnFocus={score !== undefined}
            placeholder="·"
            value={typed ?? String(score ?? '')}
            onChange={setTyped}
            onFocus={() => onFocus(student)}
            onBlur={commit}
            onSubmitEditing={submit}
            style={[styles.cell, !editing && score < scale.passMark && styles.failing]}
        />
    );
});

const useStyles = themedStyles((colors) => ({
    cell: { flex: 1, minHeight: 0, paddingVertical: 0, textAlign: 'center', outlineOffset: -2 },
    failing: { color: colors.absent },
}));
