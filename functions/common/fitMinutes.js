/**
 * Scales the activities to whole minutes, each at least 1, that total the duration exactly.
 * Undefined when there are more activities than minutes.
 */
export function fitToDuration(activities, duration) {
    if (activities.length > duration) return undefined;
    if (activities.length === 0) return activities;
    const weights = activities.map(({ minutes }) => (minutes > 0 ? minutes : 1));
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    const fitted = weights.map((weight) => Math.max(1, Math.floor((weight * duration) / totalWeight)));

    // Each spare minute goes to the activity furthest below its share; an excess comes from the one furthest above.
    const spare = duration - fitted.reduce((sum, minutes) => sum + minutes);
    const step = Math.sign(spare);
    for (let moved = 0; moved < Math.abs(spare); moved += 1) {
        const claims = fitted.map((minutes, index) =>
            minutes + step < 1 ? -Infinity : step * (weights[index] * duration - minutes * totalWeight),
        );
        fitted[claims.indexOf(Math.max(...claims))] += step;
    }
    return activities.map((activity, index) => ({ ...activity, minutes: fitted[index] }));
}
