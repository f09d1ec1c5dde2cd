export const getLocales = jest.fn(() => [
  { languageTag: 'en-AU', languageCode: 'en', regionCode: 'AU', textDirection: 'ltr' },
]);
export const getCalendars = jest.fn(() => [{ timeZone: 'Australia/Sydney' }]);
