export const getLocales = () => [{ languageCode: 'en', languageTag: 'en-GB', measurementSystem: 'metric' }];
export const getCalendars = () => [{ uses24hourClock: true, timeZone: 'Europe/London' }];
