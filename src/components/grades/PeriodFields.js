import { StyleSheet } from 'react-native';
import { fieldsOfPart } from '../../hooks/useForm';
import { removeAt, replaceAt } from '../../utils/common/lists';
import { weightsProblem } from '../../utils/grades/averages';
import { categoryProblems, periodProblems } from '../../utils/grades/evaluation';
import Button from '../common/Button';
import Columns from '../common/Columns';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import { Box } from '../common/primitives';
import Section from '../common/Section';
import Stack from '../common/Stack';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';

export default function PeriodFields({ period, number, showErrors, onChange, onRemove }) {
    const { categories } = period;
    const field = fieldsOfPart(period, showErrors ? periodProblems(period) : {}, onChange);
    const setCategories = (next) => onChange({ ...period, categories: next });
    const problem = weightsProblem(categories);

    return (
        <Section
            padded
            title={`Period ${number}`}
            action={
                <Button
                    variant="link"
                    tone="absent"
                    label="Remove"
                    aria-label={`Remove period ${number}`}
                    onPress={onRemove}
                />
            }
        >
            <TextField label="Period name" {...field('name')} />
            <Columns minWidth={150}>
                <DateField label="Starts" {...field('startDate')} />
                <DateField label="Ends" {...field('endDate')} />
            </Columns>
            {categories.map((category, index) => {
                const part = fieldsOfPart(category, showErrors ? categoryProblems(category) : {}, (next) =>
                    setCategories(replaceAt(categories, index, next)),
                );
                return (
                    <Stack key={category.id ?? index} row top gap="sm">
                        <Box style={styles.name}>
                            <TextField label="Category" {...part('name')} />
                        </Box>
                        <Box style={styles.weight}>
                            <TextField number inputMode="decimal" label="Weight %" {...part('weightPct')} />
                        </Box>
                        <Box style={styles.remove}>
                            <IconButton
                                bare
                                icon="close"
                                label={`Remove category ${category.name}`}
                                onPress={() => setCategories(removeAt(categories, index))}
                            />
                        </Box>
                    </Stack>
                );
            })}
            <Stack row wrap style={styles.total}>
                <Button
                    variant="link"
                    icon="plus"
                    label="Add category"
                    onPress={() => setCategories([...categories, { name: '' }])}
                />
                {problem ? (
                    <Pill tone="late" label={problem} />
                ) : (
                    <Pill tone="present" icon="check" label="Totals 100%" />
                )}
            </Stack>
        </Section>
    );
}

const styles = StyleSheet.create({
    name: { flex: 3 },
    weight: { flex: 2 },
    remove: { alignSelf: 'flex-end', marginHorizontal: -8 },
    total: { justifyContent: 'space-between' },
});
