// A model server on loopback that refuses any request that isn't in the protocol's documented shape.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';

// Strict mode wants every object closed and every property required.
const isStrict = (schema) =>
    schema.type === 'object'
        ? schema.additionalProperties === false &&
          Object.entries(schema.properties).every(
              ([name, inner]) => schema.required.includes(name) && isStrict(inner),
          )
        : !schema.items || isStrict(schema.items);

const part = z.union([
    z.strictObject({ type: z.literal('text'), text: z.string() }),
    z.strictObject({
        type: z.literal('image_url'),
        image_url: z.strictObject({ url: z.string().startsWith('data:image/jpeg;base64,') }),
    }),
]);

const SHAPES = {
    '/v1/chat/completions': z.strictObject({
        model: z.string(),
        messages: z.array(
            z.strictObject({
                role: z.enum(['system', 'user']),
                content: z.union([z.string(), z.array(part)]),
            }),
        ),
        response_format: z.strictObject({
            type: z.literal('json_schema'),
            json_schema: z.strictObject({
                name: z.string().regex(/^[\w-]{1,64}$/),
                strict: z.literal(true),
                schema: z.looseObject({ type: z.literal('object') }).refine(isStrict),
            }),
        }),
    }),
    '/v1/audio/transcriptions': z.strictObject({
        model: z.string(),
        file: z.custom((file) => file.size > 0 && /\.(m4a|webm|ogg)$/.test(file.name)),
    }),
    '/v1/images/generations': z.strictObject({
        model: z.string(),
        prompt: z.string(),
        n: z.literal(1),
        size: z.string(),
        response_format: z.literal('b64_json').optional(),
    }),
};

export const chatReply = (value, choice) => ({
    body: {
        choices: [
            {
                finish_reason: 'stop',
                message: { role: 'assistant', content: JSON.stringify(value), refusal: null },
                ...choice,
            },
        ],
    },
});

/** `answer(request)` returns { status, body }, or nothing to stay silent. */
export async function startModelServer(answer) {
    const requests = [];
    const server = createServer(async (incoming, response) => {
        const content = new Response(await buffer(incoming), {
            headers: { 'content-type': incoming.headers['content-type'] },
        });
        const body = incoming.url.includes('audio')
            ? Object.fromEntries(await content.formData())
            : await content.json();
        const valid =
            incoming.headers.authorization === 'Bearer test-key' &&
            SHAPES[incoming.url]?.safeParse(body).success;
        requests.push(body);
        const reply = valid ? answer(body) : { status: 422, body: {} };
        if (reply)
            response
                .writeHead(reply.status ?? 200)
                .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        requests,
        settings: {
            baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
            apiKey: 'test-key',
            models: { text: 'writer', vision: 'reader', transcription: 'listener', image: 'painter' },
        },
        close() {
            server.closeAllConnections();
            server.close();
        },
    };
}
