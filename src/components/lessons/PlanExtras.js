import { EXTRAS } from '../../utils/lessons/planForm';
import Disclosure from '../common/Disclosure';
import TextField from '../fields/TextField';

const FIELDS = Object.entries({ unit: 'Unit', ...EXTRAS });

export default function PlanExtras({ plan, update, problems }) {
    const filled = FIELDS.filter(([name]) => plan[name]).map(([name, label]) => `${label}: ${plan[name]}`);
    return (
        <Disclosure
            title="Unit, homework, support, extension"
            summary={filled.join('\n')}
            needed={FIELDS.some(([name]) => problems[name])}
        >
            {FIELDS.map(([name, label]) => (
                <TextField
                    key={name}
                    multiline={name !== 'unit'}
                    label={label}
                    value={plan[name]}
                    error={problems[name]}
                    onChange={(text) => update({ [name]: text }, { run: name })}
                />
            ))}
        </Disclosure>
    );
}
