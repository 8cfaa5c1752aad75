import fc from 'fast-check';
import { workbookOf } from '../../../../test/support/workbook';
import { entryProblem, toReviewEntries } from '../../../utils/classLists/names';
import { PlainError } from '../../../utils/common/errors';
import { readClassListFile } from '../readFile';

function read(content, name = 'list.csv') {
    const bytes = Uint8Array.from(Buffer.from(content));
    return readClassListFile({ name, size: bytes.length, readBytes: async () => bytes });
}

const entriesOf = async (content, name, existing = []) =>
    toReviewEntries((await read(content, name)).names, existing);
const ticked = async (...file) =>
    (await entriesOf(...file))
        .filter((entry) => entry.ticked)
        .map(({ firstName, lastName }) => `${firstName}|${lastName}`);
const CLASS = ['Chloé|Fink', 'Hugo|de la Cruz', 'Mary Ann|van Dijk'];
const TABLE = 'Id,First name,Last name\n1,Chloé,Fink\n2,Hugo,de la Cruz\n3,Mary Ann,van Dijk\n';

test.each(
    Object.entries({
        'plain lines': 'Chloé Fink\nHugo de la Cruz\nMary Ann van Dijk',
        'last names first': 'Fink, Chloé\nde la Cruz, Hugo\nvan Dijk, Mary Ann',
        'numbers, bullets, blanks and a title':
            'Class 5A\n\n1. Fink, Chloé\n\n• Hugo  de la Cruz\n3) Mary Ann van Dijk\nTotal: 3',
        'notes in brackets': 'Chloé Fink (nut allergy)\nHugo [Hugh] de la Cruz\nMary Ann van Dijk (5B)',
        'one line': 'Chloé Fink, Hugo de la Cruz, Mary Ann van Dijk',
        'a table': TABLE,
        semicolons: `sep=;\n${TABLE.replaceAll(',', ';')}`,
        'tabs, CRLF and a byte-order mark': `\ufeff${TABLE.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
        'UTF-16': Buffer.from(`\ufeff${TABLE}`, 'utf16le'),
        'a title and empty rows': `Students\nSpring term, 2027\n;;\n${TABLE.replaceAll(',', ';')};;\n`,
        'other headings, in another order':
            'SURNAME,given_name\nFink,Chloé\nde la Cruz,Hugo\nvan Dijk,Mary Ann',
        'German headings': 'Name;Vorname\nFink;Chloé\nde la Cruz;Hugo\nvan Dijk;Mary Ann',
        'one quoted column': 'id,Student name\n1,"Fink, Chloé"\n2,"de la Cruz, Hugo"\n3,"van Dijk, Mary Ann"',
        'no headings': TABLE.slice(TABLE.indexOf('\n')),
        'a role column':
            'first,last,role\nChloé,Fink,student\nSam,Rivera,Teacher\nHugo,de la Cruz,\nMary Ann,van Dijk,Student',
    }),
)('%s', async (kind, content) => expect(await ticked(content)).toEqual(CLASS));

test('a workbook, even one whose sheet is over 512 KB', async () => {
    expect(
        await ticked(
            workbookOf(
                TABLE.trim()
                    .split('\n')
                    .map((line) => line.split(',')),
                ' '.repeat(600_000),
            ),
            'List.XLSX',
        ),
    ).toEqual(CLASS);
});

test('a student already in the course is recognised with the names swapped', async () => {
    expect(
        await ticked('Fink Chloé\nOkafor Ben', 'list.txt', [{ firstName: 'Chloé', lastName: 'Fink' }]),
    ).toEqual(['Okafor|Ben']);
});

test('unclear columns are left for the teacher to choose', async () => {
    expect(await read('Fink,Chloé,Marie\nDoe,Hugo,Luis')).toEqual({
        rows: [
            ['Fink', 'Chloé', 'Marie'],
            ['Doe', 'Hugo', 'Luis'],
        ],
    });
});

test('a name already in the course starts unticked, and its namesake ticked', async () => {
    const entries = await entriesOf('chloe fink\nChloé Fink', 'a.txt', [
        { firstName: 'Chloé', lastName: 'Fink' },
    ]);
    expect(entries.map(({ note }) => note)).toEqual(['Already in this course', undefined]);
});

test('a last name on its own is not split into two', async () => {
    expect((await entriesOf('Ana Diaz\nde la Cruz'))[1]).toMatchObject({
        lastName: 'de la Cruz',
        ticked: false,
    });
});

test('unreadable letters are marked for fixing', async () => {
    expect((await entriesOf(Buffer.from(TABLE, 'latin1'))).map(entryProblem)).toEqual([
        'Fix the unreadable letters',
        undefined,
        undefined,
    ]);
});

test.each([
    ['is empty', '', 'a.csv'],
    ['email addresses', 'Email\na@example.com\nb@example.com', 'a.csv'],
    ['numbers or codes', '1,2\n3,4', 'a.csv'],
    ['no names under them', 'First name,Last name', 'a.csv'],
    ['can’t read .pdf', '%PDF', 'a.pdf'],
    ['doesn’t hold plain text', 'PK\0\0', 'a.csv'],
    ['damaged', 'not a zip', 'a.xlsx'],
    ['never closed', 'Ana Diaz\n"Ben Roy\nCy Lee', 'a.txt'],
    ['2 MB', 'x'.repeat(2 ** 21 + 1), 'a.csv'],
    ['1,000 students', 'Ana Diaz\n'.repeat(5000), 'a.csv'],
    ['10 MB', workbookOf([], ' '.repeat(11 * 2 ** 20)), 'a.xlsx'],
    ['row 9,999', workbookOf([], '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), 'a.xlsx'],
])('a refusal says: %s', (cause, content, name) => expect(read(content, name)).rejects.toThrow(cause));

test('any bytes at all give names, columns to choose, or a plain message', async () => {
    const workbook = workbookOf([['Name'], ['Ana Diaz']]);
    const anyText = fc.string({
        unit: fc.constantFrom(...',;\t\n\r" |-1.é語', 'Name', 'first', 'last', 'Ana', 'de'),
        maxLength: 60,
        size: 'max',
    });
    const brokenWorkbook = fc
        .tuple(fc.nat(workbook.length - 1), fc.nat(255))
        .map(([at, byte]) => [workbook.with(at, byte), 'a.xlsx']);
    await fc.assert(
        fc.asyncProperty(
            fc.oneof(fc.tuple(anyText), fc.tuple(fc.uint8Array()), brokenWorkbook),
            async (file) => {
                const outcome = await read(...file).catch((error) => error);
                expect(
                    outcome instanceof PlainError ||
                        (outcome.rows ?? toReviewEntries(outcome.names, [])).length > 0,
                ).toBe(true);
            },
        ),
        { numRuns: 900 },
    );
});
