import { epochMsAt, momentIn } from '../src';

const { DateTimeFormat } = Intl;

/** Hermes, on a phone that is set to `deviceZone`. Each test has its own zone, because formatters are kept. */
function onHermes(deviceZone, { refuses = [], hourCycle = 'h23' }) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (refuses.includes(options.timeZone)) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, { timeZone: deviceZone, ...options, hourCycle });
  });
}

afterEach(() => jest.restoreAllMocks());

test('the hour after midnight is 00, though Android calls it 24', () => {
  onHermes('Asia/Shanghai', { hourCycle: 'h24' });
  const instant = Date.parse('2027-02-04T16:05:00Z');
  expect(momentIn('Asia/Shanghai', instant)).toMatchObject({ day: '2027-02-05', time: '00:05' });
  expect(epochMsAt('Asia/Shanghai', '2027-02-05', '00:05')).toBe(instant);
});

test("the clock is right where Hermes does not know the phone's name for its zone", () => {
  onHermes('America/Los_Angeles', { refuses: ['US/Pacific'] });
  const instant = Date.parse('2027-02-05T07:30:00Z');
  expect(momentIn('US/Pacific', instant)).toMatchObject({ day: '2027-02-04', time: '23:30' });
  expect(epochMsAt('US/Pacific', '2027-07-01', '09:00')).toBe(Date.parse('2027-07-01T16:00:00Z'));
});
