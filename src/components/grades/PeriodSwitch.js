import Segmented from '../common/Segmented';

export default function PeriodSwitch({ periods, value, onChange }) {
    return (
        periods.length > 1 && (
            <Segmented
                label="Period"
                options={Object.fromEntries(periods.map(({ id, name }) => [id, name]))}
                value={value}
                onChange={onChange}
            />
        )
    );
}
