import { useMemo, useState } from 'react';
import { searchByName } from '../../utils/common/names';
import Text from '../common/Text';
import ListSearch from '../fields/ListSearch';

const EASY_TO_SCROLL = 40;

/** For a large class, a search `box`, its `query` if any, and whether a student `matches` it. */
export function useNameSearch(students) {
    const [typed, setTyped] = useState('');
    const offered = students.length > EASY_TO_SCROLL;
    const query = (offered && typed) || undefined;
    const matches = useMemo(() => {
        const found = query && new Set(searchByName(students, query));
        return (student) => !found || found.has(student);
    }, [students, query]);
    const box = offered && (
        <>
            <ListSearch label="Search students" initial={typed} onQuery={setTyped} />
            {!students.some(matches) && <Text tone="soft">Nobody by that name</Text>}
        </>
    );
    return { box, query, matches };
}
