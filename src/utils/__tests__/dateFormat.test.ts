import { createDateFormat, getLocalDayIndex } from '../dateFormat';

const TIME_MS = new Date(2027, 0, 8, 8, 38).getTime();

test.each([
  ['en', 'en-GB', null, 0, /^08:38$/],
  ['en', 'en-US', null, 0, /^8:38\sAM$/],
  ['en', 'en-US', true, 0, /^08:38$/],
  ['en', 'de-DE', null, 0, /^08:38$/],
  ['en', 'en-US', null, 1, /^Yesterday$/],
  ['es', 'en-US', null, 2, /^vie/],
  ['en', 'en-GB', null, 7, /^08\/01\/27$/],
  ['ja', 'en-US', null, 7, /^1\/8\/27$/],
])(
  'formats %s on a %s device with uses24HourClock %s after %i days',
  (language, deviceTag, uses24HourClock, ageInDays, expectedText) => {
    const todayIndex = getLocalDayIndex(TIME_MS) + ageInDays;
    const settings = {
      language,
      deviceTag,
      regionCode: deviceTag.slice(3),
      uses24HourClock,
      todayIndex,
      yesterdayLabel: 'Yesterday',
    };
    expect(createDateFormat(settings).formatListTime(TIME_MS)).toMatch(expectedText);
  },
);
