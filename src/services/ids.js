import { getRandomValues } from 'expo-crypto';

// Lower case only, since ids become file names. Short, since every roll lists its students.
const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
const LENGTH = 14;

/** 70 random bits. */
export const newId = () =>
    Array.from(getRandomValues(new Uint8Array(LENGTH)), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
