import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { speak } from 'expo-speech';
import { BackHandler, Linking } from 'react-native';
import App from '../../App';
import { mergeServerCopies } from '../../src/sync/merge';
import { withSession } from '../../src/sync/session';
import { dateOf } from '../../src/utils/common/dates';
import { handlesFor } from '../support/device';
import { memoryServices } from '../support/services';
import { smallSchool } from '../support/smallSchool';

const PATIENT = { timeout: 30_000 };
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
    services = withSession(
        memoryServices({ call, remoteFor: () => ({ touchClock: () => new Promise(() => {}) }) }),
    );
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
    await tap(/Maths 5A.*3 students/);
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

test('the Back button asks before closing a sheet with typed text', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await tap('Mark a day off');
    await type('Name', 'Snow');
    act(() => void listening.mock.lastCall[1]());
    await sees('Close without saving?');
});

test('a recording is sent, deleted and answered aloud', async () => {
    Object.assign(services.files, { readUri: async () => Uint8Array.of(0, 0, 0), discard: jest.fn() });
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
    expect(services.files.discard).toHaveBeenCalledWith('file:///cache/speech.m4a');
});

test('a denied microphone hides the record button and links to settings', async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    await tap('Voice');
    fireEvent(await find('Hold to speak'), 'pressIn');
    await tap('Open settings');
    expect(screen.queryByText('Hold to speak')).toBeNull();
    expect(Linking.openSettings).toHaveBeenCalled();
});

test('a denied camera offers the library', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    for (const name of [/Maths 5A.*3 students/, 'Add student', 'Import from photo', 'Take a photo'])
        await tap(name);
    await sees(/isn’t allowed to use the camera/);
    expect(await find('Choose from library')).toBeEnabled();
});
