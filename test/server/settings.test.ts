import path from 'node:path';

import { parseSettings, serverSettingsSchema } from '@server/settings';

const DATABASE_URL = 'postgres://user:password@127.0.0.1/starwend';

describe('parseSettings', () => {
  it('defaults to loopback, no trusted proxy and no CORS', () => {
    expect(parseSettings(serverSettingsSchema, { DATABASE_URL })).toEqual({
      DATABASE_URL,
      PHOTO_DIRECTORY: path.join(__dirname, '..', '..', 'server', 'photos'),
      HOST: '127.0.0.1',
      PORT: 3000,
      RATE_LIMIT_PER_MINUTE: 30_000,
      UPLOAD_RATE_LIMIT_PER_MINUTE: 6000,
      LOG_LEVEL: 'info',
    });
  });

  it('treats a blank variable as unset', () => {
    const settings = parseSettings(serverSettingsSchema, { DATABASE_URL, HOST: '', PORT: ' ' });

    expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  });

  it('splits a list and trims its items', () => {
    const settings = parseSettings(serverSettingsSchema, { DATABASE_URL, TRUST_PROXY: '10.0.0.0/8, ::1' });

    expect(settings.TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:password@127.0.0.1/starwend'],
    ['PORT', '80a'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['CORS_ORIGIN', 'localhost:8081'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['UPLOAD_RATE_LIMIT_PER_MINUTE', '1.5'],
    ['LOG_LEVEL', 'trace'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseSettings(serverSettingsSchema, { DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^${name}: [^;]+$`),
    );
  });
});
