import fc from 'fast-check';
import { openApiDocument } from './support.ts';

const MAX_GENERATED_LENGTH = 25_000;

const unusualValues = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
        undefined,
        null,
        '',
        ' ',
        '\0',
        'a\0b',
        '%',
        '\\',
        "'; --",
        '<b>',
        '__proto__',
        -1,
        0.5,
        2 ** 31,
        2 ** 53,
        1e308,
        '0000-01-01',
        '2027-02-30',
        '9999-12-31',
        '2027-01-11T23:59:60Z',
        '2027-01-11T10:00:00+23:59',
        '1900-01-01T00:00:00+14:00',
        'a'.repeat(MAX_GENERATED_LENGTH),
        Buffer.from('["2027-01-11T15:00:00Z","\\u0000"]').toString('base64url'),
    ),
);

const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2999-12-31'),
    noInvalidDate: true,
});
const recentInstants = fc.date({
    min: new Date('2026-12-01'),
    max: new Date('2027-01-12'),
    noInvalidDate: true,
});
const isoInstants = fc.oneof(instants, recentInstants).map((date) => date.toISOString());

function resolveSchema(schema) {
    return schema?.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').pop()] : schema;
}

function createStrings({ format, maxLength = 200 }, knownIds) {
    switch (format) {
        case 'uuid':
            return fc.oneof(fc.uuid({ version: 4 }), fc.constantFrom(...knownIds));
        case 'date':
            return isoInstants.map((instant) => instant.slice(0, 10));
        case 'date-time':
            return isoInstants;
        case 'email':
            return fc.emailAddress();
        default:
            return fc.oneof(
                fc.string({ unit: 'grapheme' }),
                fc.constant('😀'.repeat(Math.min(maxLength, MAX_GENERATED_LENGTH))),
            );
    }
}

/** Values of the schema's type and range. A uuid is often one of knownIds, which exist in some table. */
function createConformingValues(reference, knownIds) {
    const schema = resolveSchema(reference);
    const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (variants) {
        return fc.oneof(...variants.map((variant) => createConformingValues(variant, knownIds)));
    }
    if (schema.enum) {
        return fc.constantFrom(...schema.enum);
    }
    const range = {
        min: schema.minimum ?? Number.MIN_SAFE_INTEGER,
        max: schema.maximum ?? Number.MAX_SAFE_INTEGER,
    };
    const valuesByType = {
        string: () => createStrings(schema, knownIds),
        integer: () => fc.integer(range),
        number: () => fc.double({ ...range, noNaN: true }),
        boolean: () => fc.boolean(),
    };
    return fc.oneof(
        ...[schema.type].flat().map((type) => valuesByType[type]?.() ?? fc.constant(null)),
    );
}

/** Lists of one or two replacements, conforming or not, for the inputs of operation. */
export function createReplacements(operation, knownIds) {
    const bodySchema = resolveSchema(operation.requestBody?.content['application/json'].schema);
    const inputs = [
        { location: 'query', name: 'unknownParameter', schema: { type: 'string' } },
        ...(operation.parameters ?? []).map(({ in: location, name, schema }) => ({
            location: location === 'path' ? 'params' : location,
            name,
            schema,
        })),
        ...Object.entries(bodySchema?.properties ?? {}).map(([name, schema]) => ({
            location: 'body',
            name,
            schema,
        })),
    ];
    const replacement = fc.oneof(
        ...inputs.map(({ location, name, schema }) =>
            fc
                .oneof(createConformingValues(schema, knownIds), unusualValues)
                .map((value) => ({ location, name, value })),
        ),
    );
    return {
        inputCount: inputs.length,
        replacements: fc.array(replacement, { minLength: 1, maxLength: 2 }),
    };
}
