import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Sheet from './Sheet';

/** `items` of { label, detail, icon, course, selected, danger, onPress }. Falsy ones are left out. */
export default function MenuSheet({ title, subtitle, top, items, children }) {
    const { closeSheet } = useOverlays();
    const { attempt } = useEdit();
    function choose(onPress) {
        closeSheet();
        attempt(onPress);
    }
    const rows = items
        .filter(Boolean)
        .map(({ label, detail, selected, danger, onPress, ...look }, index) => (
            <Row
                key={index}
                plain
                title={label}
                subtitle={detail}
                tone={danger ? 'absent' : undefined}
                aria-current={selected || undefined}
                trailing={selected && <Icon name="check" tone="primary" />}
                onPress={() => choose(onPress)}
                {...look}
            />
        ));
    return (
        <Sheet title={title} subtitle={subtitle}>
            {top}
            {rows.length > 0 && <Card rows>{rows}</Card>}
            {children}
        </Sheet>
    );
}
