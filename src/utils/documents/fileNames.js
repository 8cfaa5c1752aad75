const LONGEST = 50;

/** A name that every file system takes, whatever the teacher called the thing. */
export function fileNameFor(title, extension) {
    const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
    return `${Array.from(words).slice(0, LONGEST).join('').trim() || 'Bellbook'}.${extension}`;
}

export const MIME_TYPES = {
    csv: 'text/csv',
    txt: 'text/plain',
    json: 'application/json',
    pdf: 'application/pdf',
    png: 'image/png',
    pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};
