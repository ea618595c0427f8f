import { config as loadEnvFile } from 'dotenv';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from './startup.ts';

const databaseUrlSchema = z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be the address of a PostgreSQL database, as postgres://USER:PASSWORD@HOST:PORT/NAME',
});

function createPublicUrlSchema(protocol: RegExp, description: string): z.ZodType<string> {
    return z
        .url({
            protocol,
            error: `must be the ${description} address at which phones reach the server`,
        })
        .transform((url) => url.replace(/\/+$/, ''));
}

export const databaseConfigSchema = z.object({ DATABASE_URL: databaseUrlSchema });

/** The CLI also serves a development database, so it accepts an http PUBLIC_URL. */
export const cliConfigSchema = databaseConfigSchema.extend({
    PUBLIC_URL: createPublicUrlSchema(/^https?$/, 'http or https'),
});

export const configSchema = databaseConfigSchema.extend({
    PUBLIC_URL: createPublicUrlSchema(/^https$/, 'https'),
    PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    TRUSTED_PROXIES: z.string().default('loopback'),
    DATABASE_POOL_SIZE: z.coerce.number({ error: 'must be a number' }).int().min(1).default(10),
    SMTP_URL: z.url({
        protocol: /^smtps?$/,
        error: 'must be the address of a mail server, as smtps://USER:PASSWORD@HOST:PORT',
    }),
    MAIL_FROM: z.email({ error: 'must be the email address from which mail is sent' }),
    PUSH_RELAY_URL: z
        .url({ protocol: /^https?$/, error: 'must be an http or https address' })
        .optional(),
    PUSH_RELAY_TOKEN: z.string().optional(),
    PUSH_IOS_BUNDLE_ID: z.string().default('app.handrail.mobile'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Parses environment against schema. An empty variable counts as unset. */
export function parseConfig<Output>(
    schema: z.ZodType<Output>,
    environment: NodeJS.ProcessEnv,
): Output {
    const result = schema.safeParse(
        Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
    );
    if (result.success) {
        return result.data;
    }
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new StartupError(`${problems.join('; ')}. Set it in the environment or in server/.env.`);
}

/** Reads the environment, and server/.env for the variables that it lacks. */
export function readConfig<Output>(schema: z.ZodType<Output>): Output {
    loadEnvFile({ path: fileURLToPath(new URL('../.env', import.meta.url)), quiet: true });
    return parseConfig(schema, process.env);
}
