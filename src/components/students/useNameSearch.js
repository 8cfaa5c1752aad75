import { useMemo, useState } from 'react';
import { searchByName } from '../../utils/common/names';
import ListSearch from '../fields/ListSearch';

const EASY_TO_SCROLL = 40;

/** For a large class, a search `box`, and whether a student `matches` what is typed in it. */
export function useNameSearch(students) {
    const [query, setQuery] = useState('');
    const offered = students.length > EASY_TO_SCROLL;
    const matches = useMemo(() => {
        const found = offered && query && new Set(searchByName(students, query));
        return (student) => !found || found.has(student);
    }, [offered, students, query]);
    return {
        matches,
        box: offered && <ListSearch label="Search students" initial={query} onQuery={setQuery} />,
    };
}
