import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';

const Toggle = memo(function Toggle({ title, summary, open, onChange }) {
    return (
        <Row
            plain
            title={title}
            subtitle={!open && summary}
            aria-expanded={open}
            trailing={<Icon name={open ? 'collapse' : 'expand'} tone="soft" />}
            onPress={() => onChange(!open)}
        />
    );
});

/** Fields that stay out of the way until asked for, or until `needed` because one is in error. */
export default function Disclosure({ title, summary, needed, children }) {
    const [open, setOpen] = useState(false);
    if (needed && !open) setOpen(true);
    return (
        <Card rows>
            <Toggle title={title} summary={summary} open={open} onChange={setOpen} />
            {open && <Stack style={styles.fields}>{children}</Stack>}
        </Card>
    );
}

const styles = StyleSheet.create({ fields: { padding: SPACE.lg } });
