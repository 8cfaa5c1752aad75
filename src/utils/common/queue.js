/** Returns a function that runs jobs one at a time, in order. A failed job doesn't stop the next. */
export function createQueue() {
    let last = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => {});
        return result;
    };
}
