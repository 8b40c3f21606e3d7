import { fullHoursAfter, minutesBetween, nextAt } from './week';

it.each([
  ['fri', '17:00', 'sun', '20:00', 51 * 60],
  ['sun', '22:00', 'mon', '6:30', 510],
  ['sun', '24:00', 'mon', '0:10', 10],
  ['wed', '9', 'wed', '9', 7 * 1440],
  ['wed', '9', 'wed', 'noon', null],
] as const)('%s %s until %s %s is %p minutes', (from, start, until, end, minutes) => {
  expect(minutesBetween({ weekday: from, time: start }, { weekday: until, time: end })).toBe(
    minutes,
  );
});

it('takes an earlier time for the next day', () => {
  const from = { weekday: 'sun', time: '22:00' } as const;
  expect(['23:30', '1:00'].map(time => nextAt(from, time).weekday)).toEqual(['sun', 'mon']);
});

it('proposes a full hour, on the next day if need be', () => {
  const saturdayNight = new Date(2027, 0, 9, 23, 20);
  expect(fullHoursAfter(saturdayNight, 1)).toEqual({ weekday: 'sun', time: '0:00' });
});
