import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ColumnChooser from '../../components/classLists/ColumnChooser';
import PhotoSource from '../../components/classLists/PhotoSource';
import ReviewList from '../../components/classLists/ReviewList';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import TextField from '../../components/fields/TextField';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useStudents } from '../../hooks/useRecords';
import { readClassListFile } from '../../services/classLists/readFile';
import { pickFile } from '../../services/pickers';
import { addStudents } from '../../store/changes/students';
import { entryProblem, toReviewEntries } from '../../utils/classLists/names';
import { readText } from '../../utils/classLists/readText';
import { PlainError } from '../../utils/common/errors';
import { countLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';

const SOURCES = { paste: 'Paste', file: 'File', photo: 'Photo' };

export default function ClassListScreen({ course, params }) {
    const dispatch = useDispatch();
    const { toast, openSheet } = useOverlays();
    const students = useStudents(course.id);
    const [source, setSource] = useState(params.source === 'photo' ? 'photo' : 'paste');
    const [pasted, setPasted] = useState('');
    const [review, setReview] = useState(null);
    const leave = useLeaveGuard(Boolean(review || pasted.trim()));
    const ticked = review?.entries.filter((entry) => entry.ticked) ?? [];

    const showNames = (names, note) => setReview({ entries: toReviewEntries(names, students), note });

    const reading = useAction(async () => {
        const found = source === 'paste' ? readText(pasted) : await pickFile(readClassListFile);
        if (found?.rows) openSheet(<ColumnChooser rows={found.rows} onNames={showNames} />);
        else if (found) showNames(found.names);
    });

    const adding = useAction(async () => {
        const unfixed = ticked.filter(entryProblem).length;
        if (unfixed > 0) throw new PlainError(`Fix or untick ${countLabel(unfixed, 'marked name')} first.`);
        await dispatch(addStudents(course.id, ticked));
        toast(`${countLabel(ticked.length, 'student')} added`);
        leave();
    });

    if (review) {
        const footer = (
            <>
                <Button variant="tint" beside label="Start again" onPress={() => setReview(null)} />
                <Button
                    grow
                    label={`Confirm ${countLabel(ticked.length, 'student')}`}
                    disabled={ticked.length === 0}
                    busy={adding.busy}
                    onPress={adding.run}
                />
            </>
        );
        return (
            <Screen
                list
                title="Check the names"
                subtitle={courseTitle(course)}
                error={adding.error}
                footer={footer}
            >
                <ReviewList {...review} onChange={(entries) => setReview({ ...review, entries })} />
            </Screen>
        );
    }

    return (
        <Screen
            title="Import a class list"
            subtitle={courseTitle(course)}
            error={reading.error}
            top={
                <Segmented
                    label="Where the names are"
                    options={SOURCES}
                    value={source}
                    onChange={setSource}
                />
            }
            footer={
                source !== 'photo' && (
                    <Button
                        grow
                        label={source === 'paste' ? 'Review names' : 'Pick a file'}
                        busy={reading.busy}
                        onPress={reading.run}
                    />
                )
            }
        >
            {source === 'paste' && (
                <TextField
                    multiline
                    label="Names, one on each line"
                    placeholder={'For example:\nAmara Okafor\nLindqvist, Ben\nHugo de la Cruz'}
                    hint="Cells copied from a spreadsheet work too. You check every name before it is added."
                    autoCorrect={false}
                    value={pasted}
                    onChange={setPasted}
                />
            )}
            {source === 'file' && (
                <EmptyState
                    icon="table"
                    title="From your school’s system"
                    message="A CSV, TSV, text or .xlsx file. It is read on this device, and only the names are kept."
                />
            )}
            {source === 'photo' && <PhotoSource onNames={showNames} />}
        </Screen>
    );
}
