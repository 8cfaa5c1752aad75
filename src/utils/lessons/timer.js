// A timer is { step, startedAt, pausedAt }. It holds instants rather than counting ticks, so it stays
// right while the phone is locked.

export const startStep = (step, now) => ({ step, startedAt: now });

export const togglePause = ({ step, startedAt, pausedAt }, now) =>
    pausedAt ? startStep(step, startedAt + now - pausedAt) : { step, startedAt, pausedAt: now };

/** Negative once the activity has overrun. */
export const secondsLeft = ({ startedAt, pausedAt }, minutes, now) =>
    minutes * 60 - Math.max(0, Math.floor(((pausedAt ?? now) - startedAt) / 1000));

/** One activity has run for longer than the whole lesson, as after a look at it earlier in the day. */
export const isAbandoned = (timer, lessonMinutes, now) => secondsLeft(timer, lessonMinutes, now) < 0;

export function clockLabel(seconds) {
    const whole = Math.abs(seconds);
    return `${seconds < 0 ? '+' : ''}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
