import { describe, expect, it } from 'vitest';
import { configSchema, parseConfig } from '../../src/config.ts';

const environment = {
    DATABASE_URL: 'postgres://handrail@db.example.org/handrail',
    PUBLIC_URL: 'https://handrail.example.org/',
    SMTP_URL: 'smtps://mail.example.org',
    MAIL_FROM: 'hello@example.org',
};

describe('parseConfig', () => {
    it('removes the trailing slash of PUBLIC_URL', () => {
        expect(parseConfig(configSchema, environment).PUBLIC_URL).toBe(
            'https://handrail.example.org',
        );
    });

    it('refuses an http PUBLIC_URL', () => {
        expect(() =>
            parseConfig(configSchema, {
                ...environment,
                PUBLIC_URL: 'http://handrail.example.org',
            }),
        ).toThrow('PUBLIC_URL must be the https address');
    });

    it('says in one line what to do about a missing DATABASE_URL', () => {
        expect(() =>
            parseConfig(configSchema, { ...environment, DATABASE_URL: undefined }),
        ).toThrow(/^DATABASE_URL must be [^\n]+server\/\.env\.$/);
    });

    it('treats an empty variable as unset', () => {
        expect(parseConfig(configSchema, { ...environment, PORT: '' }).PORT).toBe(4000);
    });
});
