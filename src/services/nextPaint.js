// A page that is out of sight draws no frames, and nothing should wait for it to come back.
const LONGEST_WAIT_MS = 300;

/** Resolves once what has been rendered so far is on the screen. */
export const nextPaint = () =>
    new Promise((resolve) => {
        const timer = setTimeout(resolve, LONGEST_WAIT_MS);
        requestAnimationFrame(() => {
            clearTimeout(timer);
            setTimeout(resolve);
        });
    });
