// The active date format. It changes with the language, the device's settings and the day.
import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createDateFormat, getLocalDayIndex, type DateFormat } from '../utils/dateFormat';
import { useAccountClient } from './AccountContext';
import { useAppTranslation } from './TranslationContext';

/** One timer for midnight would miss a suspension, a new time zone and a corrected clock. */
const DAY_CHECK_INTERVAL_MS = 5_000;

const DateFormatContext = createContext<DateFormat | null>(null);

export function DateFormatProvider({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useAppTranslation();
  const { language } = i18n;
  const { clock } = useAccountClient();
  const [{ languageTag: deviceTag, regionCode }] = useLocales();
  const [{ uses24hourClock: uses24HourClock }] = useCalendars();
  const [todayIndex, setTodayIndex] = useState(() => getLocalDayIndex(clock.getServerTime()));
  useEffect(() => {
    const timer = setInterval(() => setTodayIndex(getLocalDayIndex(clock.getServerTime())), DAY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  const dateFormat = useMemo(
    () =>
      createDateFormat({
        language,
        deviceTag,
        regionCode,
        uses24HourClock,
        todayIndex,
        yesterdayLabel: t('chats.yesterday'),
      }),
    [t, language, deviceTag, regionCode, uses24HourClock, todayIndex],
  );
  return <DateFormatContext value={dateFormat}>{children}</DateFormatContext>;
}

export function useDateFormat(): DateFormat {
  return use(DateFormatContext)!;
}
