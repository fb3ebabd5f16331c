import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { Icon } from '../../../components/Icon';
import { lettering, useAppTheme, type Theme } from '../../../theme/theme';

interface RangeCalendarProps {
  /** As typed so far: either date may be empty or unfinished. */
  range: DateRange;
  onChange: (range: DateRange) => void;
}

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

// The calendar's only icon is the arrow beside a month's name.
const SETTINGS = { icon: ({ size }: { size: number }) => <Icon name="chevron-down" size={size} /> };

function paperTheme({ dark, color, tone: { brand } }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const font = { fontFamily: 'System', letterSpacing: 0 };
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: brand.solid,
      onPrimary: brand.onSolid,
      primaryContainer: brand.tint,
      onPrimaryContainer: color.ink,
      surface: color.surface,
      onSurface: color.ink,
      onSurfaceVariant: color.ink,
      elevation: { ...base.colors.elevation, level3: color.surface },
    },
    fonts: {
      ...base.fonts,
      bodySmall: { ...font, ...lettering.regular },
      titleSmall: { ...font, ...lettering.strong },
    },
  };
}

// The calendar deals in the device's midnights. Only the day on their face is used, never the instant.
function dayOf(date: string): Date | undefined {
  const day = parseISO(date);
  return date.length === 10 && isValid(day) ? day : undefined;
}

function dateOf(day: Date | undefined): string {
  return day ? lightFormat(day, 'yyyy-MM-dd') : '';
}

export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactElement {
  const theme = useAppTheme();
  const { width } = useWindowDimensions();
  return (
    <PaperProvider theme={useMemo(() => paperTheme(theme), [theme])} settings={SETTINGS}>
      <Calendar
        // It measures itself only once, so it starts again when the device is turned.
        key={width}
        locale={LOCALE}
        mode="range"
        startWeekOnMonday
        startDate={dayOf(range.from)}
        endDate={dayOf(range.to)}
        onChange={({ startDate, endDate }) => onChange({ from: dateOf(startDate), to: dateOf(endDate) })}
      />
    </PaperProvider>
  );
}
