import PptxGenJS from 'pptxgenjs';

const TITLE_BOX = { x: 0.7, y: 0.4, w: 11.9, h: 1.3 };
const BODY_BOX = { x: 0.7, y: 1.9, w: 11.9, h: 5.1 };
const POINTS_PER_INCH = 72;
const SMALLEST_SIZE = 7;

// Characters that XML can't hold would make the whole deck unreadable.
const forXml = (text) => text.replace(/[\p{Cc}\ufffe\uffff]+/gu, ' ');

// Viewers shrink text to fit only once it is edited, so the size is estimated here.
function sizeToFit(paragraphs, { w, h }, largest) {
    const ems = paragraphs.map((text) =>
        Array.from(text).reduce((sum, letter) => sum + (letter > '\u2e7f' ? 1.05 : 0.56), 0),
    );
    const heightAt = (size) =>
        ems.reduce(
            (sum, width) =>
                sum + (Math.ceil((width * size) / ((w - 0.7) * POINTS_PER_INCH)) * 1.2 + 0.4) * size,
            0,
        );
    let size = largest;
    while (size > SMALLEST_SIZE && heightAt(size) > h * POINTS_PER_INCH) size -= 1;
    return size;
}

/** The bytes of a .pptx with one slide for each item. */
export function buildDeck({ title, slides }, colors) {
    const [page, primary, text] = [colors.card, colors.primary, colors.text].map((color) => color.slice(1));
    const deck = Object.assign(new PptxGenJS(), {
        layout: 'LAYOUT_WIDE',
        title: forXml(title),
        subject: '',
        author: '',
        company: '',
    });
    deck.defineSlideMaster({
        title: 'Lesson',
        background: { color: page },
        objects: [
            {
                placeholder: {
                    options: {
                        name: 'title',
                        type: 'title',
                        ...TITLE_BOX,
                        fontFace: 'Georgia',
                        color: primary,
                        align: 'left',
                        valign: 'middle',
                    },
                },
            },
            {
                placeholder: {
                    options: {
                        name: 'body',
                        type: 'body',
                        ...BODY_BOX,
                        fontFace: 'Arial',
                        color: text,
                        valign: 'top',
                    },
                },
            },
        ],
    });
    for (const item of slides) {
        const slide = deck.addSlide({ masterName: 'Lesson' });
        const fontSize = sizeToFit(item.bullets, BODY_BOX, 26);
        slide.addText(forXml(item.title), {
            placeholder: 'title',
            fontSize: sizeToFit([item.title], TITLE_BOX, 36),
        });
        if (item.bullets.length === 0) continue;
        slide.addText(
            item.bullets.map((bullet) => ({
                text: forXml(bullet),
                options: { bullet: true, breakLine: true, fontSize, paraSpaceAfter: fontSize * 0.4 },
            })),
            { placeholder: 'body' },
        );
    }
    return deck.write({ outputType: 'uint8array' });
}
