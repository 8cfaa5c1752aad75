// Finds which columns of a table hold the names: { first, last } or { full }, and perhaps { role }.
import { foldText } from '../common/text';
import { looksLikeName, withoutMarker } from './names';

const words = (list) => new Set(list.split(' '));

const HEADINGS = {
    first: words(
        'first firstname firstnames fname given givenname givennames forename forenames vorname vornamen nombre nombres prenom prenoms nome primeironome voornaam imie fornamn fornavn',
    ),
    last: words(
        'last lastname lastnames lname surname surnames family familyname nachname familienname apellido apellidos primerapellido apellidopaterno nom nomdefamille cognome sobrenome apelido achternaam nazwisko efternamn etternavn efternavn',
    ),
    full: words(
        'name names fullname displayname lastfirst lastnamefirstname student students pupil pupils child children learner alumno alumnos alumna estudiante aluno nombrecompleto nomecompleto apellidosynombre apellidosynombres nombreyapellidos nomcomplet eleve schuler naam',
    ),
    role: words('role roles usertype type rol rolle position'),
};

const OWNER = /^(?:student|pupil|child|learner|legal)s?(?=name|first|last|full|given|family|fore|sur)/;
const STAFF =
    /teach|staff|faculty|aide|profes|lectur|instruct|assistant|admin|principal|tutor|manager|parent|guardian|observer|docente|lehr|enseign|^ta$/i;

const kindOf = (cell) => {
    const heading = /\d/.test(cell)
        ? ''
        : foldText(cell)
              .replace(/\(.*\)|[^a-z]/g, '')
              .replace(OWNER, '');
    return Object.keys(HEADINGS).find((kind) => HEADINGS[kind].has(heading));
};

export const isStaffRole = (role = '') => STAFF.test(role);

function columnsByHeading(row) {
    const kinds = row.map(kindOf);
    const [first, last, full, role] = Object.keys(HEADINGS).map((kind) =>
        kinds.includes(kind) ? kinds.indexOf(kind) : undefined,
    );
    const found = [first, last, full].filter((index) => index !== undefined);
    // Beside a first or a last name, a plain "Name" is the other half.
    if (found.length > 1) return { first: first ?? full, last: last ?? full, role };
    return found.length === 1 ? { full: found[0], role } : undefined;
}

export const filledCells = (row) => row.filter(Boolean).length;

/** { columns, rowIndex } for the heading row, wherever it is. A title above it is narrower, and loses. */
export function findHeadingRow(rows) {
    const candidates = rows.flatMap((row, rowIndex) => {
        const columns = columnsByHeading(row);
        return columns ? { columns, rowIndex, width: filledCells(row) } : [];
    });
    const paired = candidates.find(({ columns }) => columns.full === undefined);
    const widest = candidates.sort((a, b) => b.width - a.width)[0];
    const isTitle =
        widest?.width === 1 && rows.filter((row) => filledCells(row) > 1).length * 2 > rows.length;
    return paired ?? (isTitle ? undefined : widest);
}

/** The columns that mostly hold words, as names do. */
export function wordyColumns(rows) {
    const width = Math.max(...rows.map((row) => row.length));
    const isWordy = (cell = '') => looksLikeName(withoutMarker(cell)) && !/^\d*[A-Za-z]$/.test(cell);
    return Array.from({ length: width }, (_, index) => index).filter(
        (index) => rows.filter((row) => isWordy(row[index])).length * 2 >= rows.length,
    );
}

/** Without headings, only one column of full names, or two of single ones, is clear. */
export function guessColumns(rows, wordy) {
    const holdsFullNames = (index) =>
        rows.filter((row) => withoutMarker(row[index] ?? '').includes(' ')).length * 2 > rows.length;
    if (wordy.length === 1) return { full: wordy[0] };
    return wordy.length === 2 && !holdsFullNames(wordy[0]) ? { first: wordy[0], last: wordy[1] } : undefined;
}
