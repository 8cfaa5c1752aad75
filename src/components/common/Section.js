import Card from './Card';
import { Box } from './primitives';
import SectionTitle from './SectionTitle';

/** A titled card of rows, or with `padded`, of free content. */
export default function Section({ title, action, padded, children }) {
    return (
        <Box>
            <SectionTitle title={title} action={action} />
            <Card rows={!padded}>{children}</Card>
        </Box>
    );
}
