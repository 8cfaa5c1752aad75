import { toBase64 } from '@exodus/bytes/base64.js';
import {
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { LIMITS } from '../config/limits';
import { useServices } from '../context/ServicesContext';
import { useStableCallback } from './useStableCallback';

const SHORTEST_MS = 400;

// Phones record MP4 with this preset. A browser picks its own format, and says which on the blob.
const mimeTypeOf = async (uri) =>
    Platform.OS === 'web' ? (await (await fetch(uri)).blob()).type.split(';')[0] : 'audio/mp4';

// In a browser expo-audio would prompt, and only a press should do that.
const isBlocked = async () =>
    (Platform.OS === 'web'
        ? (await navigator.permissions.query({ name: 'microphone' })).state
        : (await getRecordingPermissionsAsync()).status) === 'denied';

// Asking when it is already allowed could still interrupt the hold on Android.
const mayRecord = async () =>
    (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;

/** Hold-to-record. `onRecorded` gets { base64, mimeType }. `state` is idle, recording, tooShort, failed or denied. */
export function useRecorder(onRecorded) {
    const { files, onForeground } = useServices();
    // The low preset gives Android a format that transcription servers refuse.
    const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
    const [state, setState] = useState('idle');
    const take = useRef(null);

    async function begin(current) {
        if (!(await mayRecord())) return setState('denied');
        // The permission prompt takes the finger off the button.
        if (take.current !== current) return undefined;
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        current.uri = recorder.uri;
        recorder.record();
        setState('recording');
        return Date.now();
    }

    async function finish({ uri }, startedAt, send) {
        try {
            // This throws if the screen was left, which has already released the recorder.
            await recorder.stop();
            // A browser names the recording only now.
            ({ uri } = recorder);
            const longEnough = Date.now() - startedAt >= SHORTEST_MS;
            setState(longEnough ? 'idle' : 'tooShort');
            if (longEnough && send)
                onRecorded({ base64: toBase64(await files.readUri(uri)), mimeType: await mimeTypeOf(uri) });
        } finally {
            // Left in recording mode, iOS would speak the reply through the earpiece.
            await Promise.all([
                files.discard(uri),
                setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
            ]);
        }
    }

    const stop = useStableCallback(async (send = true) => {
        const current = take.current;
        take.current = null;
        clearTimeout(current?.limit);
        const startedAt = await current?.started;
        if (startedAt) await finish(current, startedAt, send).catch(() => setState('failed'));
    });

    function start() {
        if (take.current) return;
        const current = { limit: setTimeout(() => stop(), LIMITS.recordingSeconds * 1000) };
        take.current = current;
        current.started = begin(current).catch(() => setState('failed'));
    }

    useEffect(() => () => void stop(false), [stop]);
    // Checked again on her return, since she may have been to the settings.
    useEffect(() => {
        const follow = (blocked) =>
            setState((now) => (blocked && 'denied') || (now === 'denied' ? 'idle' : now));
        const check = () => isBlocked().then(follow, () => {});
        check();
        return onForeground(check);
    }, [onForeground]);

    return { state, start, stop };
}
