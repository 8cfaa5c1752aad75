import { memo } from 'react';
import Row from './Row';

/** The last row of a list that can grow. `full` is what it says instead at the limit. */
export default memo(function AddRow({ label, full, onPress }) {
    return full ? (
        <Row plain tone="soft" title={full} />
    ) : (
        <Row icon="plus" tone="primary" title={label} onPress={onPress} />
    );
});
