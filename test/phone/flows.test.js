import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { BackHandler, Linking, Platform } from 'react-native';
import App from '../../App';
import { files } from '../../src/services/files';
import { mergeServerCopies } from '../../src/sync/merge';
import { withSession } from '../../src/sync/session';
import { dateOf } from '../../src/utils/common/dates';
import { handlesFor } from '../support/device';
import { memoryServices } from '../support/services';
import { smallSchool } from '../support/smallSchool';
import { workbookOf } from '../support/workbook';

const PATIENT = { timeout: 60_000 };
const call = jest.fn();
let services;
let device;
let courseId;

const find = (name, role = 'button') => screen.findByRole(role, { name }, PATIENT);
const sees = async (text) => expect(await screen.findAllByText(text, {}, PATIENT)).not.toHaveLength(0);
const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
async function tap(name, role) {
    const control = await find(name, role);
    await act(async () => fireEvent.press(control));
}

beforeEach(async () => {
    // A server that never answers, as on bad Wi-Fi.
    services = withSession({
        ...memoryServices({ call, remoteFor: () => ({ touchClock: () => new Promise(() => {}) }) }),
        files,
    });
    await files.folder('account-sam').erase();
    await services.session.signUp({ email: 'sam@example.com', displayName: 'Sam' });
    device = handlesFor(services.session.getState().account);
    await mergeServerCopies(device.account, smallSchool({ level: 'preschool' })('sam'));
    [{ id: courseId }] = await device.list('courses');
    render(<App services={services} />);
    await find('Take attendance');
}, 240_000);

afterEach(() => act(() => services.session.signOut()));

test('the roll: tap an absence, save, and print the register', async () => {
    await tap('Take attendance');
    await tap('Ben Okafor, Present');
    await find('Ben Okafor, Absent');
    await tap('Save attendance');
    await sees('2 of 3');
    expect(await device.list('attendanceSessions', courseId)).toMatchObject([{ date: dateOf(Date.now()) }]);

    await tap('More for Maths 5A');
    await tap('Attendance history');
    await sees('66.67%');
    await tap('Register', 'radio');
    await find(/^Ben Okafor, .*Absent$/);
    await tap('Share the register');
    await find(/as PDF$/);
    await tap(/^Print/);
    expect(printAsync).toHaveBeenCalledWith(
        expect.objectContaining({ html: expect.stringContaining('Ben Okafor') }),
    );
}, 240_000);

test('the plan editor: generate, edit and save', async () => {
    call.mockResolvedValue({
        objectives: ['Fold'],
        activities: [{ title: 'Try it', minutes: 45, description: '' }],
        resources: [],
    });
    await tap(/Plan it/);
    await type('Topic', 'Halves');
    await tap('Generate');
    await type('Objective 1', 'Fold a strip');
    expect(await device.list('lessonPlans', courseId)).toEqual([]);
    await tap('Save lesson');
    await find('Teach');
    expect(await device.list('lessonPlans', courseId)).toMatchObject([
        { topic: 'Halves', objectives: ['Fold a strip'] },
    ]);
});

test('the gradebook: set up, add an assessment and enter a score', async () => {
    await tap('3 students');
    await tap('Grades', 'tab');
    for (const name of ['Set up evaluation', 'Save evaluation', 'Add assessment']) await tap(name);
    await type('Name', 'Quiz');
    await tap('Save assessment');
    await type('Ana Rossi, Quiz', '7,5');
    await act(async () => fireEvent(screen.getByLabelText('Ana Rossi, Quiz'), 'blur'));
    await sees('7.50');
});

test('the daily log moves on to the next child', async () => {
    await tap(/3 children not logged/);
    for (const name of ['All', 'Happy', 'No']) await tap(name, 'radio');
    await tap('Save and next child');
    await sees('Ben Okafor');
    expect(await device.list('dailyLogs', courseId)).toMatchObject([
        { ate: 'all', mood: 'happy', slept: false },
    ]);
});

test('a task takes its date from the phone’s own picker', async () => {
    await tap('New task');
    await type('Title', 'Order glue');
    await tap('Due date: None');
    const picker =
        Platform.OS === 'android'
            ? DateTimePickerAndroid.open.mock.lastCall[0]
            : screen.UNSAFE_getByType('DateTimePicker').props;
    act(() => picker.onValueChange({}, new Date(2027, 2, 5, 23, 30)));
    if (Platform.OS === 'ios') await tap('Done');
    await tap('Save task');
    await sees('Order glue');
    expect(await device.list('tasks')).toMatchObject([{ dueAt: '2027-03-05' }]);
});

test('the Back button asks before closing a sheet with typed text', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await tap('Mark a day off');
    await type('Name', 'Snow');
    act(() => void listening.mock.lastCall[1]());
    await sees('Close without saving?');
});

test('a recording is sent, deleted and answered aloud', async () => {
    const recording = new File(Paths.cache, 'speech.m4a');
    recording.write(Uint8Array.of(0, 0, 0));
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    call.mockResolvedValue({ intent: 'pendingTasks', reply: 'You have no pending tasks.' });
    await tap('Voice');
    fireEvent(await find('Hold to speak'), 'pressIn');
    const held = await find(/^Listening/);
    await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
    fireEvent(held, 'pressOut');
    await waitFor(
        () => expect(speak).toHaveBeenCalledWith('You have no pending tasks.', expect.anything()),
        PATIENT,
    );
    expect(call.mock.lastCall[1].audio).toEqual({ base64: 'AAAA', mimeType: 'audio/mp4' });
    expect(recording.exists).toBe(false);
});

test('a denied microphone hides the record button and links to settings', async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    await tap('Voice');
    fireEvent(await find('Hold to speak'), 'pressIn');
    await tap('Open settings');
    expect(screen.queryByText('Hold to speak')).toBeNull();
    expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
    ['list.csv', 'Nom;Prénom\nFink;Zoë'],
    ['list.xlsx', workbookOf([['Name'], ['Zoë Fink']])],
])('%s is read, and the picker’s copy deleted', async (name, content) => {
    const file = new File(Paths.cache, name);
    file.write(content);
    getDocumentAsync.mockResolvedValue({ assets: [{ name, size: content.length, uri: file.uri }] });
    for (const label of ['3 students', 'Import a list']) await tap(label);
    await tap('File', 'radio');
    for (const label of ['Pick a file', 'Confirm 1 student']) await tap(label);
    await sees('Zoë Fink');
    expect(file.exists).toBe(false);
});

test('a presentation is handed to the share sheet as a file', async () => {
    call.mockResolvedValue({ title: 'Ice', slides: [{ title: 'Ice', bullets: ['Cold'] }] });
    for (const name of ['Planner', 'Materials']) await tap(name, 'tab');
    await tap('New material');
    await tap('Presentation', 'radio');
    await type('What should it cover?', 'Ice');
    for (const name of ['Generate', 'Export .pptx']) await tap(name);
    await waitFor(
        () => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Ice\.pptx$/), expect.anything()),
        PATIENT,
    );
    expect(new File(shareAsync.mock.lastCall[0]).size).toBeGreaterThan(1000);
});

test('a denied camera offers the library', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    for (const name of ['3 students', 'Add student', 'Import from photo', 'Take a photo']) await tap(name);
    await sees(/isn’t allowed to use the camera/);
    expect(await find('Choose from library')).toBeEnabled();
});
