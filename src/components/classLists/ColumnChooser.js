import { namesInColumns } from '../../utils/classLists/readRows';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import Chips from '../fields/Chips';
import FormSheet from '../sheets/FormSheet';

const SAMPLE_LENGTH = 28;
const SAME_COLUMN = 'same';

export default function ColumnChooser({ rows, onNames }) {
    const samples = rows[0].map((_, column) =>
        rows
            .slice(0, 2)
            .map((row) => row[column])
            .filter(Boolean)
            .join(', ')
            .slice(0, SAMPLE_LENGTH),
    );
    const columns = [...samples.entries()].filter(([, sample]) => sample);
    const choose = ({ first, last, hasHeadings }) =>
        onNames(
            namesInColumns(
                rows.slice(hasHeadings ? 1 : 0),
                last === SAME_COLUMN || last === first ? { full: first } : { first, last },
            ),
        );

    return (
        <FormSheet
            title="Which columns hold the names?"
            initial={{ last: SAME_COLUMN }}
            validate={({ first }) => ({ first: first === undefined && 'Choose one' })}
            submitLabel="Review names"
            onSubmit={choose}
        >
            {({ field }) => (
                <>
                    <Chips label="First names" options={columns} {...field('first')} />
                    <Chips
                        label="Last names"
                        options={[[SAME_COLUMN, 'In the same column'], ...columns]}
                        {...field('last')}
                    />
                    <Card rows>
                        <CheckRow plain title="The first row is headings" {...field('hasHeadings')} />
                    </Card>
                </>
            )}
        </FormSheet>
    );
}
