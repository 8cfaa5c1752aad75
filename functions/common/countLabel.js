/** "1 class", "2 classes" */
export const countLabel = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
