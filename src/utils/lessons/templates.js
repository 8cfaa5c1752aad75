import { fitToDuration } from '../../../functions/common/fitMinutes';

const step = (title, minutes, description) => ({ title, minutes, description });

// Minutes here are shares. No template has more steps than the shortest lesson has minutes.
export const TEMPLATES = [
    {
        name: 'Gradual release',
        summary: 'I do, we do, you do',
        activities: [
            step('Warm-up', 10, 'Bring back what the class already knows with one quick question.'),
            step('I do', 20, 'Work one example, thinking aloud.'),
            step('We do', 25, 'Work the next ones together, with students giving each step.'),
            step('You do', 35, 'Students practise alone while you go round.'),
            step('Exit check', 10, 'One question that shows who has it.'),
        ],
    },
    {
        name: '5E inquiry',
        summary: 'Engage, explore, explain, elaborate, evaluate',
        activities: [
            step('Engage', 10, 'Show something puzzling and collect predictions.'),
            step('Explore', 30, 'Groups test their ideas and note what happens.'),
            step('Explain', 20, 'Groups report; you give the idea its name.'),
            step('Elaborate', 25, 'Use the idea on a new case.'),
            step('Evaluate', 15, 'Each student explains the opening puzzle.'),
        ],
    },
    {
        name: 'Workshop',
        summary: 'A short lesson, long work time, sharing',
        activities: [
            step('Mini-lesson', 20, 'Teach one move, with a model.'),
            step('Work time', 65, 'Students try it in their own work while you confer.'),
            step('Share', 15, 'Two or three students show how they used it.'),
        ],
    },
    {
        name: 'Seminar',
        summary: 'A text, a question, a discussion',
        activities: [
            step('Frame the question', 10, 'Set the question and how the talk will run.'),
            step('Prepare in pairs', 20, 'Find evidence for and against in the reading.'),
            step('Discussion', 55, 'Students lead; you press for reasons.'),
            step('Write to close', 15, 'What changed your mind, and what is still open?'),
        ],
    },
    {
        name: 'Preschool circle time',
        summary: 'Song, story, movement, play',
        activities: [
            step('Hello song', 15, 'Greet each child by name.'),
            step('Story', 25, 'Read aloud, stopping to wonder what comes next.'),
            step('Move', 15, 'Act the story out with whole bodies.'),
            step('Hands-on play', 35, 'Explore the theme in small groups.'),
            step('Goodbye circle', 10, 'Each child shows or says one thing.'),
        ],
    },
];

export const activitiesFrom = (template, duration) => fitToDuration(template.activities, duration);
