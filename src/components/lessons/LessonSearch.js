import { useState } from 'react';
import { nextPaint } from '../../services/nextPaint';
import { searchTextOf } from '../../utils/lessons/library';
import Columns from '../common/Columns';
import PageWidth from '../common/PageWidth';
import ListSearch from '../fields/ListSearch';
import LessonLibrary from './LessonLibrary';

export default function LessonSearch({ schedules, filter }) {
    const [query, setQuery] = useState('');
    // Done while the keyboard opens, so that the first key is as quick as the rest.
    const prepare = () =>
        nextPaint().then(() => schedules.forEach(({ plans }) => plans.forEach(searchTextOf)));
    return (
        <>
            <PageWidth>
                <Columns gap="sm" minWidth={130}>
                    <ListSearch label="Search lessons" onQuery={setQuery} onFocus={prepare} />
                    {filter}
                </Columns>
            </PageWidth>
            <LessonLibrary schedules={schedules} query={query} />
        </>
    );
}
