import { aProvider, sampleList, scaledList } from '@mennyi/dev/samples';
import { readFileSync } from 'node:fs';
import { Desk } from './prices';
import { smallList } from './smallList';

const desk = new Desk();
const json = JSON.stringify(smallList, null, 2).replaceAll('\n', '\r\n');
const saved = (file: string): unknown => JSON.parse(readFileSync(desk.path(file), 'utf8'));

afterAll(() => desk.clear());

describe('prices validate', () => {
  it('lists every fault of a JSON file with its path', async () => {
    desk.save('bad.json', Buffer.from(json.replace('"perMinuteHuf"', '"perMinHuf"')));
    const { status, stdout, stderr } = await desk.prices('validate bad.json');
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr).toContain(
      'providers[0].plans[0].vehicleTariffs[0].perMinuteHuf: Per minute is missing',
    );
    expect(stderr).toContain('Unknown field "perMinHuf"');
  });

  it('passes a list that is too large to publish, and says so', async () => {
    const { status, stdout } = await desk.prices(
      `validate ${desk.save('big.json', scaledList(sampleList, 20))}`,
    );
    expect([status, stdout]).toEqual([
      0,
      expect.stringMatching(/is valid.*\n.*too large to publish/),
    ]);
  });

  it('points out two places that share a zone id', async () => {
    const copied = aProvider({ plans: [], zones: [{ id: 'erd', name: 'Vác', feeHuf: 1 }] });
    desk.save('zones.json', { ...smallList, providers: [...smallList.providers, copied] });
    expect((await desk.prices('validate zones.json')).stdout).toContain('"Érd" and "Vác" share');
  });

  it.each([
    ['absent.json', undefined, 'no such file'],
    ['prices.csv', Buffer.from('a;b'), '.xlsx workbook or a .json file'],
    ['comma.json', Buffer.from('{\n"a": 1,\n}'), 'on line 3'],
    ['ansi.json', Buffer.from(json, 'latin1'), 'Save it as UTF-8'],
    ['huge.json', Buffer.alloc(21 * 2 ** 20, ' '), 'at most 20 MB'],
    ['swarm.json', Buffer.from(`{"providers":[${'{},'.repeat(3e6)}{}]}`), 'too many entries'],
    ['text.xlsx', Buffer.from(json), 'not an .xlsx workbook'],
  ])('refuses %s in one line', async (file, bytes, words) => {
    const { status, stderr } = await desk.prices(
      `validate ${bytes ? desk.save(file, bytes) : file}`,
    );
    expect([status, ...stderr.split('\n')]).toEqual([1, expect.stringContaining(words), '']);
  });
});

describe('prices export', () => {
  it.each([
    ['utf-8', Buffer.from(`\ufeff${json}`)],
    ['utf-16le', Buffer.from(`\ufeff${json}`, 'utf16le')],
    ['utf-16be', Buffer.from(`\ufeff${json}`, 'utf16le').swap16()],
  ])('reads JSON that Notepad saved as %s', async (name, bytes) => {
    await desk.prices(`export ${name}.json --from ${desk.save('NOTEPAD.JSON', bytes)}`);
    expect(saved(`${name}.json`)).toEqual(smallList);
  });

  it('converts to a workbook and back', async () => {
    await desk.prices(`export there.xlsx --from ${desk.save('list.json', smallList)}`);
    await desk.prices('export back.json --from there.xlsx');
    expect(saved('back.json')).toEqual(smallList);
  });

  it('replaces a file only when told to', async () => {
    const { status, stderr } = await desk.prices(
      `export ${desk.save('mine.json', 'edits')} --blank`,
    );
    expect([status, stderr, saved('mine.json')]).toEqual([
      1,
      expect.stringContaining('--force'),
      'edits',
    ]);
    await desk.prices('export mine.json --blank --force');
    expect(saved('mine.json')).toEqual({ currency: 'HUF', providers: [] });
  });
});
