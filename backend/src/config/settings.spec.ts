import { parseSettings, serverSettingsSchema } from './settings';

const DATABASE_URL = 'postgresql://mennyi:secret@db/mennyi';

it('takes an empty setting for an unset one', () => {
  expect(parseSettings(serverSettingsSchema, { DATABASE_URL, PORT: ' ', HOST: '' })).toEqual({
    DATABASE_URL,
    HOST: '0.0.0.0',
    PORT: 3001,
  });
});

it.each(['eighty', '-1', '80.5', '65536'])('refuses the port %s', PORT => {
  expect(() => parseSettings(serverSettingsSchema, { DATABASE_URL, PORT })).toThrow(/^PORT must/);
});

it.each([undefined, 'mysql://mennyi:secret@db', 'postgres://mennyi:secret#@db', 'secret'])(
  'names every fault of the address %s and the port, but no value',
  url => {
    const parse = () => parseSettings(serverSettingsSchema, { DATABASE_URL: url, PORT: 'x' });
    expect(parse).toThrow(/^DATABASE_URL must .* PORT must /);
    expect(parse).not.toThrow('secret');
  },
);
