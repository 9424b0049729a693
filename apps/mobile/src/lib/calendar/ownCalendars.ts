import { LANGUAGES } from '@journal/core';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  SourceType,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import tokens from '@/theme/tokens.json';

/** Android's internal name for the calendar, which renaming leaves alone. iOS has only the title. */
const INTERNAL_NAME = 'decision-journal';

/** There can be several, where iCloud delivered another phone's calendar after this phone had made its own. */
export async function findOwnCalendars(knownId: string | null): Promise<ExpoCalendar[]> {
  const all = await getCalendars(EntityTypes.EVENT);
  if (Platform.OS === 'android') return all.filter(({ name }) => name === INTERNAL_NAME);
  const titles: string[] = LANGUAGES.map((lng) => t('common.appName', { lng }));
  return all
    .filter(
      ({ id, title, allowsModifications }) =>
        allowsModifications && (id === knownId || titles.includes(title)),
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

export async function createOwnCalendar(): Promise<ExpoCalendar> {
  const title = t('common.appName');
  const color = tokens.light.action;
  if (Platform.OS === 'android') {
    return createCalendar({
      title,
      color,
      name: INTERNAL_NAME,
      ownerAccount: title,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { isLocalAccount: true, name: title, type: SourceType.LOCAL },
    });
  }
  // The default account may be an employer's, or one that takes no new calendars, so it is the last choice.
  const personal = (await getCalendars(EntityTypes.EVENT)).find(
    ({ source }) => source.type === SourceType.LOCAL || source.name === 'iCloud',
  );
  return createCalendar({ title, color, entityType: EntityTypes.EVENT, sourceId: personal?.source.id });
}
