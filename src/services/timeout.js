/** Rejects with the code `timeout` if the promise takes longer. Bad Wi-Fi stalls more often than it fails. */
export function withTimeout(promise, milliseconds) {
    let timer;
    const deadline = new Promise((resolve, reject) => {
        timer = setTimeout(
            () => reject(Object.assign(new Error('Timed out'), { code: 'timeout' })),
            milliseconds,
        );
    });
    return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
