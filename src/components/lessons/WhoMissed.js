import { useEdit } from '../../hooks/useEdit';
import { useToday } from '../../hooks/useNow';
import { useRolls, useStudents } from '../../hooks/useRecords';
import { setCaughtUp } from '../../store/changes/attendance';
import { fullName } from '../../utils/common/names';
import { whoMissed } from '../../utils/lessons/catchUp';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Section from '../common/Section';

export default function WhoMissed({ plan }) {
    const { edit } = useEdit();
    const missed = whoMissed(
        plan,
        useRolls(plan.courseId, { from: plan.date, to: plan.date }),
        useStudents(plan.courseId),
        useToday(),
    );
    const behind = missed.filter(({ caughtUp }) => !caughtUp);
    if (missed.length === 0) return null;
    return (
        <Section
            title="Who missed it"
            action={
                behind.length > 1 && (
                    <Button
                        variant="link"
                        label="All caught up"
                        onPress={() => edit(setCaughtUp(behind, true), 'Everyone is caught up')}
                    />
                )
            }
        >
            {missed.map((debt) => (
                <CheckRow
                    key={debt.student.id}
                    title={fullName(debt.student)}
                    subtitle={debt.caughtUp ? 'Caught up' : 'To catch up'}
                    value={debt.caughtUp}
                    onChange={(done) => edit(setCaughtUp([debt], done))}
                />
            ))}
        </Section>
    );
}
