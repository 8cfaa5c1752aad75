import { useDeferredValue, useState } from 'react';
import Columns from '../common/Columns';
import PageWidth from '../common/PageWidth';
import SearchField from '../fields/SearchField';
import LessonLibrary from './LessonLibrary';

/** The list follows the box without holding up the next key. */
export default function LessonSearch({ schedules, filter }) {
    const [query, setQuery] = useState('');
    return (
        <>
            <PageWidth>
                <Columns gap="sm" minWidth={130}>
                    <SearchField label="Search lessons" value={query} onChange={setQuery} />
                    {filter}
                </Columns>
            </PageWidth>
            <LessonLibrary schedules={schedules} query={useDeferredValue(query)} />
        </>
    );
}
