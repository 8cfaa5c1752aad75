import { memo, useMemo, useState } from 'react';
import { LIMITS } from '../../config/limits';
import { usePlanPart } from '../../hooks/usePlanDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { SECTIONS } from '../../utils/lessons/planForm';
import AddRow from '../common/AddRow';
import Button from '../common/Button';
import { Box } from '../common/primitives';
import Reorderable from '../common/Reorderable';
import Section from '../common/Section';
import ActivityItem from './ActivityItem';
import LineItem from './LineItem';
import MinutesBar from './MinutesBar';

const KINDS = {
    objectives: { noun: 'Objective', Item: LineItem, blank: '' },
    activities: { noun: 'Activity', Item: ActivityItem, blank: { title: '', minutes: 5, description: '' } },
    resources: { noun: 'Resource', Item: LineItem, blank: '' },
};

export default memo(function PlanSection({ section, selectPlan, duration, update, onRevise }) {
    const items = usePlanPart(selectPlan, (plan) => plan[section]);
    const { noun, Item, blank } = KINDS[section];
    const [focusIndex, setFocusIndex] = useState();
    const change = useStableCallback((next, run) => update({ [section]: next }, { run }));
    const add = useStableCallback(() => {
        setFocusIndex(items.length);
        change([...items, blank]);
    });
    const action = useMemo(
        () => (
            <Button
                variant="link"
                icon="sparkles"
                label="Revise"
                aria-label={`Revise ${section}`}
                onPress={() => onRevise(section)}
            />
        ),
        [section, onRevise],
    );

    return (
        <Section title={SECTIONS[section]} action={action}>
            {section === 'activities' && items.length > 0 && duration > 0 && (
                <MinutesBar activities={items} duration={duration} onChange={change} />
            )}
            <Box>
                <Reorderable
                    items={items}
                    noun={noun}
                    Item={Item}
                    itemProps={{ section }}
                    focusIndex={focusIndex}
                    onChange={change}
                />
                <AddRow
                    label={`Add ${noun.toLowerCase()}`}
                    full={
                        items.length >= LIMITS.planItems &&
                        `A plan holds at most ${LIMITS.planItems} ${section}.`
                    }
                    onPress={add}
                />
            </Box>
        </Section>
    );
});
