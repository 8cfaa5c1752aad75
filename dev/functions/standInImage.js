import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';

const SIZE = 512;
const TILES = 4;

/** A quilt whose colours come from the prompt, as a base64 PNG. */
export function drawPattern(prompt) {
    const colours = createHash('sha512').update(prompt).digest();
    const image = new PNG({ width: SIZE, height: SIZE });
    const tileOf = (position) => Math.floor((position * TILES) / SIZE);
    for (let pixel = 0; pixel < SIZE * SIZE; pixel += 1) {
        const tile = tileOf(Math.floor(pixel / SIZE)) * TILES + tileOf(pixel % SIZE);
        image.data.set(
            [...colours.subarray(tile * 3, tile * 3 + 3).map((value) => 128 + value / 2), 255],
            pixel * 4,
        );
    }
    return PNG.sync.write(image).toString('base64');
}
