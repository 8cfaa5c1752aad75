// Prints the names that a class-list file would start with ticked: npm run -s roster -- FILE
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { readClassListFile } from '../src/services/classLists/readFile';
import { isUnreadable, toReviewEntries, UNREADABLE_CAUSE } from '../src/utils/classLists/names';

async function tickedNames(argument) {
    if (!argument) throw new Error('Usage: npm run -s roster -- FILE');
    const path = resolve(process.env.INIT_CWD ?? '.', argument);
    const { names, rows } = await readClassListFile({
        name: basename(path),
        size: (await stat(path)).size,
        readBytes: () => readFile(path),
    });
    if (rows)
        throw new Error(
            `It isn’t clear which columns hold the names. The first row is: ${rows[0].join(' | ')}`,
        );
    const entries = toReviewEntries(names, []);
    if (entries.some(isUnreadable)) throw new Error(UNREADABLE_CAUSE);
    if (!entries.some(({ ticked }) => ticked))
        throw new Error(`No name would start ticked. ${entries[0].note}.`);
    return entries.filter(({ ticked }) => ticked);
}

tickedNames(process.argv[2]).then(
    (entries) => entries.forEach(({ firstName, lastName }) => console.log(`${firstName}\t${lastName}`)),
    (error) => {
        console.error(error.message);
        process.exitCode = 1;
    },
);
