import { CALENDAR_URL, getEventUrl, parseDeepLink } from '@/core/links/deepLinks';

describe('parseDeepLink', () => {
  it('parses the Calendar URL', () => {
    expect(parseDeepLink(CALENDAR_URL)).toEqual({ target: 'calendar' });
  });

  it('returns the ID that getEventUrl received', () => {
    const eventId = 'conjunction-jupiter-2027-03-19';

    expect(parseDeepLink(getEventUrl(eventId))).toEqual({ target: 'event', eventId });
  });

  it.each([
    '',
    'starwend://',
    'starwend://event/',
    'starwend://event/%E0',
    'other://event/fullMoon-2027-01-22',
  ])('returns null for "%s"', (url) => {
    expect(parseDeepLink(url)).toBeNull();
  });
});
