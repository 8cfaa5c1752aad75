class Markup {
    constructor(source) {
        this.source = source;
    }
}

function render(value) {
    if (value instanceof Markup) return value.source;
    if (Array.isArray(value)) return value.map(render).join('');
    return value || value === 0
        ? String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
        : '';
}

/** A template tag that escapes every value, so that a teacher's text can only ever be text. */
export const html = (strings, ...values) =>
    new Markup(strings.map((string, index) => string + render(values[index])).join(''));

const STYLE = `
    @page { margin: 14mm; }
    body { font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; margin: 0 1pt; }
    h1, h2 { font-family: Georgia, serif; margin: 0; overflow-wrap: anywhere; }
    h1 { font-size: 20pt; }
    h2 { font-size: 14pt; margin-top: 16pt; }
    h3 { font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; margin: 12pt 0 3pt; }
    h1, h2, h3, .soft { break-after: avoid; }
    p, ul { margin: 3pt 0; }
    ul { padding-left: 14pt; }
    .soft { color: #444; }
    .typed { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
    .new-page { break-before: page; }
    table { border-collapse: collapse; width: 100%; margin-top: 6pt; }
    th, td { border: 0.5pt solid #888; padding: 3pt 5pt; text-align: left; vertical-align: top; min-width: 64pt; }
    tr { break-inside: avoid; }
    .fit { width: 1%; min-width: 0; white-space: nowrap; }
    .week table { table-layout: fixed; }
    .week th:nth-child(3) { width: 44%; }
    .register { font-size: 8pt; line-height: 1.25; }
    .register th, .register td { padding: 2pt 1pt; text-align: center; min-width: 9pt; }
    .register tr > :first-child { text-align: left; padding-left: 4pt; min-width: 70pt; }
    .register .P { color: #666; }
    .register .A, .register .L, .register .E { font-weight: bold; }
    .register .A { background: #ddd; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
`;

export const typed = (text) => html`<span class="typed">${text}</span>`;

export const bulletList = (heading, lines) =>
    lines.length > 0 &&
    html`<h3>${heading}</h3>
        <ul>
            ${lines.map((line) => html`<li>${typed(line)}</li>`)}
        </ul>`;

export const paragraph = (heading, text) =>
    text &&
    html`<h3>${heading}</h3>
        <p>${typed(text)}</p>`;

/** `narrow` lists the columns that shrink to fit. */
export function table(headings, rows, narrow = []) {
    const sizing = (index) => (narrow.includes(index) ? 'fit' : '');
    const cells = (row) => row.map((cell, index) => html`<td class="${sizing(index)}">${cell}</td>`);
    return html`<table>
        <thead>
            <tr>
                ${headings.map((heading, index) => html`<th class="${sizing(index)}">${heading}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(
                (row) =>
                    html`<tr>
                        ${cells(row)}
                    </tr>`,
            )}
        </tbody>
    </table>`;
}

/** { title, html }, ready to print. */
export const printable = (title, subtitle, body) => ({
    title,
    html: html`<!doctype html>
        <html>
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="default-src 'none'; style-src 'unsafe-inline'"
                />
                <title>${title}</title>
                ${new Markup(`<style>${STYLE}</style>`)}
            </head>
            <body>
                <h1>${typed(title)}</h1>
                <p class="soft">${subtitle}</p>
                ${body}
            </body>
        </html>`.source,
});
