import { describe, expect, it } from 'vitest';
import { readConfiguration } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://oftentold@localhost/oftentold',
  SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://api.oftentold.example/',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Oftentold <hello@oftentold.example>',
  STORAGE_DIRECTORY: '/srv/media',
};

describe('readConfiguration', () => {
  it('removes the trailing slash from PUBLIC_URL', () => {
    expect(readConfiguration(ENVIRONMENT).settings.publicUrl).toBe('https://api.oftentold.example');
  });

  it('uses the default for an empty variable', () => {
    expect(readConfiguration({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
  });

  it('splits a comma-separated list', () => {
    const { settings } = readConfiguration({
      ...ENVIRONMENT,
      IOS_APP_IDS: 'ABCDE12345.app.one, ABCDE12345.app.two',
    });

    expect(settings.iosAppIds).toEqual(['ABCDE12345.app.one', 'ABCDE12345.app.two']);
  });

  it.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL is missing'],
    [{ SECRET: 'short' }, 'SECRET is invalid (must have at least 32 characters)'],
    [
      { PUBLIC_URL: 'api.oftentold.example' },
      'PUBLIC_URL is invalid (must be an http:// or https:// URL)',
    ],
    [{ S3_BUCKET: 'media' }, 'set exactly one of STORAGE_DIRECTORY and S3_BUCKET'],
    [
      { STORAGE_DIRECTORY: '', S3_BUCKET: 'media' },
      'S3_ACCESS_KEY_ID is missing; S3_SECRET_ACCESS_KEY is missing',
    ],
  ])('names the problem with %o in one line', (overrides, expectedProblem) => {
    expect(() => readConfiguration({ ...ENVIRONMENT, ...overrides })).toThrow(
      `Configuration error: ${expectedProblem}`,
    );
  });
});
