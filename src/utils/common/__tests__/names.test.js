import { initialsOf, searchByName, withSharedShortNames } from '../names';

const students = [
    ['Zoë', "O'Brien"],
    ['Hugo', 'de la Cruz'],
    ['Hugo', 'Costa'],
].map(([firstName, lastName]) => ({ firstName, lastName }));

test.each(['obrien', 'O’Brien', "O'Brien, Zoe", 'bri zo '])('"%s" finds her', (query) =>
    expect(searchByName(students, query)).toEqual([students[0]]),
);

test('letters with a stroke are found from a plain keyboard', () => {
    expect(searchByName([{ firstName: 'Łukasz', lastName: 'Sørensen' }], 'lukasz soren')).toHaveLength(1);
});

test('a particle is not an initial, so two Hugos C. need their full names', () => {
    expect(initialsOf(students[1])).toBe('HC');
    expect([...withSharedShortNames(students)]).toEqual(students.slice(1));
});
