/** A headed list as one paragraph, or no paragraph when it has no lines. */
export const textList = (heading, lines) =>
    lines.length === 0 ? [] : [[heading, ...lines.map((line) => `- ${line}`)].join('\n')];
