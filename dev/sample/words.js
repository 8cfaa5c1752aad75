// Made-up people and lessons.
export const FIRST_NAMES =
    'Amara Ben Chloé Daniel Elif Farah Hugo Isla Mateo Noor Priya Quentin Rosa Samir Tessa Umar Vera Wei Ximena Yusuf Zoë Arlo Bianca Caleb Dalia Emil Freya Goran Hana Idris Jonas Kiara'.split(
        ' ',
    );

export const LAST_NAMES =
    'Okafor,Lindqvist,Martin,Kim,Yılmaz,Haddad,de la Cruz,Brown,Rossi,Rahman,Sharma,Dubois,Álvarez,Nasser,van Dijk,Farouk,Novak,Zhang,Torres,Demir,O’Neill,Fischer,Moretti,Mensah,Aziz,Larsen,Walsh,Petrov,Sato,Bello,Weber'.split(
        ',',
    );

export const UNITS = {
    Maths: {
        Fractions: [
            'Halves and quarters',
            'Naming fractions',
            'Equivalent fractions',
            'Comparing fractions',
            'Adding fractions',
            'Mixed numbers',
        ],
        Decimals: [
            'Tenths',
            'Hundredths',
            'Ordering decimals',
            'Rounding',
            'Money problems',
            'Decimals on a number line',
        ],
        Shape: ['Angles', 'Triangles', 'Perimeter', 'Area of rectangles', 'Symmetry', 'Nets of cubes'],
    },
    Science: {
        Matter: [
            'States of matter',
            'Melting and freezing',
            'Dissolving',
            'Separating mixtures',
            'The water cycle',
        ],
        'Living things': [
            'Life cycles',
            'Food chains',
            'How seeds travel',
            'Habitats',
            'Classifying animals',
        ],
    },
    Reading: {
        Stories: [
            'Characters and motives',
            'Setting the scene',
            'Making predictions',
            'Point of view',
            'Summarising',
        ],
        Poems: ['Rhythm and rhyme', 'Similes', 'Performing a poem', 'Haiku'],
    },
    Sunflowers: { Seasons: ['Falling leaves', 'Animals in winter', 'Ice and water', 'Planting beans'] },
};

export const REASONS = {
    absent: ['', '', '', 'Home called: fever'],
    late: ['', 'bus'],
    excused: ['Dentist', 'Family event', 'Music exam'],
};

export const RESOURCES = [
    'Paper strips',
    'Mini whiteboards',
    'Sorting cards',
    'Sticky notes',
    'Rulers',
    'Picture cards',
];

export const lessonContent = (topic) => ({
    objectives: [
        `Explain ${topic.toLowerCase()} to a partner, using a drawing or a model.`,
        'Spot the mistake in a worked example and put it right.',
    ],
    activities: [
        {
            title: 'Odd one out',
            minutes: 5,
            description: 'Show three examples from last time. Pairs argue which one does not belong.',
        },
        {
            title: 'Show and try',
            minutes: 15,
            description: `Model ${topic.toLowerCase()} one step at a time. Ask: “What changed, and what stayed the same?”`,
        },
        {
            title: 'Group challenge',
            minutes: 17,
            description:
                'Groups of three work through the cards, then write a harder one for the next table.',
        },
        {
            title: 'Exit ticket',
            minutes: 8,
            description: 'One question each. Sort the slips into “got it” and “not yet”.',
        },
    ],
});
