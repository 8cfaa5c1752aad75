// Takes students' names out of free text. Names are matched as whole words, without case or accents.
import { groupBy } from '../common/lists';
import { foldText } from '../common/text';
import { birthDateHider } from './birthDates';

const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
// Scripts that are written without spaces are matched letter by letter.
const WORD = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');
const WITHIN_A_NAME = /^(?:[ \t\u00a0,'’\-‐–]*|\. ?)$/;

const wordsOf = (name) => name.match(WORD) ?? [];
const isLowerCase = (text) => text === text.toLowerCase() && text !== text.toUpperCase();

/** A name, and each word that could stand for it: "García" for "García López", "Cruz" for "de la Cruz". */
function formsOf(name) {
    const words = wordsOf(name);
    const parts = words.filter(
        (word, index) => word.length > 2 && (index === words.length - 1 || !isLowerCase(word)),
    );
    return words.length === 0 ? [] : [words, ...(words.length > 1 ? parts.map((word) => [word]) : [])];
}

const fullNameRules = (student, replacement) =>
    formsOf(student.firstName)
        .flatMap((first) =>
            formsOf(student.lastName).flatMap((last) => [
                [...first, ...last],
                [...last, ...first],
            ]),
        )
        .map((words) => ({ words, replacement }));

const loneRules = (name, replacement) =>
    formsOf(name).map((words) => ({ words, replacement, capitalised: true }));

// The longest rule that matches wins. A rule with no replacement protects its words.
function replacer(rules, joinRivals) {
    const folded = rules.map((rule) => ({ ...rule, words: rule.words.map(foldText) }));
    const byFirstWord = groupBy(folded, ({ words }) => words[0]);
    return (text) => {
        const tokens = [...text.matchAll(WORD)].map((match) => ({
            word: foldText(match[0]),
            start: match.index,
            end: match.index + match[0].length,
        }));
        const spanOf = (at, { words }) => text.slice(tokens[at].start, tokens[at + words.length - 1].end);
        const isJoined = (at) => {
            const gap = text.slice(tokens[at - 1].end, tokens[at].start);
            return WITHIN_A_NAME.test(gap) && (!gap.startsWith('.') || tokens[at - 1].word.length < 3);
        };
        const matchesAt = (at, rule) =>
            rule.words.every(
                (word, offset) =>
                    tokens[at + offset]?.word === word && (offset === 0 || isJoined(at + offset)),
            ) && !(rule.capitalised && isLowerCase(spanOf(at, rule)));

        let result = '';
        let copied = 0;
        for (let at = 0; at < tokens.length; at += 1) {
            const matching = (byFirstWord.get(tokens[at].word) ?? []).filter((rule) => matchesAt(at, rule));
            const length = Math.max(0, ...matching.map(({ words }) => words.length));
            const replacements = [
                ...new Set(
                    matching
                        .filter(({ words }) => words.length === length)
                        .map(({ replacement }) => replacement),
                ),
            ];
            if (length === 0) continue;
            const { start } = tokens[at];
            at += length - 1;
            if (replacements.includes(undefined)) continue;
            result += text.slice(copied, start) + joinRivals(replacements);
            copied = tokens[at].end;
        }
        return result + text.slice(copied);
    };
}

/**
 * `topic` turns anyone's full name into their first name. `text` also does so for a lone capitalised last
 * name of the `classmates`, unless it is a classmate's first name too or in one of the `keptTitles`. Both hide birth dates.
 */
export function createScrubber(everyone, classmates = everyone, keptTitles = []) {
    const fullNames = everyone.flatMap((student) => fullNameRules(student, student.firstName));
    const loneNames = classmates.flatMap(({ firstName, lastName }) => [
        ...loneRules(lastName, firstName),
        ...loneRules(firstName, undefined),
    ]);
    const either = (firstNames) => (firstNames.length > 2 ? 'a student' : firstNames.join(' or '));
    const titles = keptTitles.map((title) => ({ words: wordsOf(title) }));
    const hideBirthDates = birthDateHider(everyone);
    function scrubberOf(rules) {
        const hideNames = replacer(rules, either);
        return (text) => hideNames(hideBirthDates(text));
    }
    return { topic: scrubberOf(fullNames), text: scrubberOf([...fullNames, ...loneNames, ...titles]) };
}

/** For a page that goes home with one student, and must name no other. As above, a `topic` keeps lone last names. */
export function hideClassmates(everyone, keptStudent) {
    const rulesFor = (loneParts) =>
        everyone.flatMap((student) => {
            const replacement = student.id === keptStudent.id ? undefined : 'a classmate';
            return [
                ...fullNameRules(student, replacement),
                ...(student.courseId === keptStudent.courseId ? loneParts : []).flatMap((part) =>
                    loneRules(student[part], replacement),
                ),
            ];
        });
    const only = ([replacement]) => replacement;
    return {
        topic: replacer(rulesFor(['firstName']), only),
        text: replacer(rulesFor(['firstName', 'lastName']), only),
    };
}
