import { useState } from 'react';
import Row from './Row';

/** Cuts each long section of { id, render } items down to `shown`, with a row that shows the rest. */
export function useFolded(sections, shown = 6) {
    const [opened, setOpened] = useState([]);
    return sections.map((section) => {
        const { title, data } = section;
        if (data.length <= shown + 1 || opened.includes(title)) return section;
        const more = {
            id: `more ${title}`,
            render: () => (
                <Row
                    tone="primary"
                    title={`Show all ${data.length}`}
                    aria-label={`Show all ${data.length}: ${title}`}
                    onPress={() => setOpened([...opened, title])}
                />
            ),
        };
        return { ...section, data: [...data.slice(0, shown), more] };
    });
}
