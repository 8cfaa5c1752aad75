import { useStableCallback } from '../../hooks/useStableCallback';
import { isUnreadable, swapNames, UNREADABLE_CAUSE } from '../../utils/classLists/names';
import Button from '../common/Button';
import CardList from '../common/CardList';
import Notice from '../common/Notice';
import ReviewRow from './ReviewRow';

export default function ReviewList({ entries, note, onChange }) {
    const replace = useStableCallback((key, next) =>
        onChange(entries.flatMap((entry) => (entry.key === key ? (next ?? []) : entry))),
    );
    const warning = entries.some(isUnreadable) ? UNREADABLE_CAUSE : note;
    return (
        <CardList
            header={warning && <Notice tone="late" message={warning} />}
            sections={[
                {
                    title: 'First name, last name',
                    action: (
                        <Button
                            variant="link"
                            icon="swap"
                            label="Swap all"
                            onPress={() => onChange(entries.map(swapNames))}
                        />
                    ),
                    data: entries,
                },
            ]}
            keyOf={({ key }) => key}
            renderItem={(entry) => <ReviewRow entry={entry} onReplace={replace} />}
        />
    );
}
