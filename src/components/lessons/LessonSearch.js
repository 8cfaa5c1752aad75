import { startTransition, useState } from 'react';
import { nextPaint } from '../../services/nextPaint';
import { searchTextOf } from '../../utils/lessons/library';
import Columns from '../common/Columns';
import PageWidth from '../common/PageWidth';
import SearchField from '../fields/SearchField';
import LessonLibrary from './LessonLibrary';

/** Shows a key at once, and lets the list follow without holding up the next. */
function SearchBox({ onQuery, onFocus }) {
    const [typed, setTyped] = useState('');
    function change(text) {
        setTyped(text);
        startTransition(() => onQuery(text));
    }
    return <SearchField label="Search lessons" value={typed} onChange={change} onFocus={onFocus} />;
}

export default function LessonSearch({ schedules, filter }) {
    const [query, setQuery] = useState('');
    // Done while the keyboard opens, so that the first key is as quick as the rest.
    const prepare = () =>
        nextPaint().then(() => schedules.forEach(({ plans }) => plans.forEach(searchTextOf)));
    return (
        <>
            <PageWidth>
                <Columns gap="sm" minWidth={130}>
                    <SearchBox onQuery={setQuery} onFocus={prepare} />
                    {filter}
                </Columns>
            </PageWidth>
            <LessonLibrary schedules={schedules} query={query} />
        </>
    );
}
