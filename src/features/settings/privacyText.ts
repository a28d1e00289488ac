import { RETENTION_DAYS } from '@/core/backend/chartPhotos';

import type { LegalText } from './LegalDocument';

export const PRIVACY_TEXT: LegalText = {
  title: 'Privacy',
  summary: 'Starwend works out the sky on your phone. It has no accounts, no ads and no tracking.',
  sections: [
    {
      icon: 'location-outline',
      heading: 'Location and motion',
      paragraphs: [
        'Your phone’s location and motion are used on the phone to draw your sky, and are never sent to us. Place search, reminders and widgets work on the phone too.',
        'If you type coordinates, we round them to about a kilometer and send them to our server once to find their time zone. The server doesn’t keep them.',
        'Open in Maps hands the place you chose to your maps app.',
      ],
    },
    {
      icon: 'images-outline',
      heading: 'Photos',
      paragraphs: [
        'Starwend sees only the photos you choose, and reads them on your phone.',
        `If a photo can’t be matched, you can agree to send it to help us improve Charts. It goes without its location, time or camera details, with a random chart number and the app’s version. We delete it after ${RETENTION_DAYS} days.`,
      ],
    },
    {
      icon: 'stats-chart-outline',
      heading: 'Usage statistics',
      paragraphs: [
        'Statistics are off unless you turn them on, and you can turn them off in Settings at any time.',
        `Each record holds the name of a feature you used and when, your kind of device, its system and version, the app’s version and a scrambled random ID. It never holds a place or anything you type. We delete it after ${RETENTION_DAYS} days.`,
      ],
    },
    {
      icon: 'card-outline',
      heading: 'Purchases',
      paragraphs: [
        'Your phone’s app store takes the payment and tells the app whether you have Premium. Starwend never sees your name or payment details.',
      ],
    },
    {
      icon: 'server-outline',
      heading: 'What is kept',
      paragraphs: [
        'Our server uses your IP address to answer requests and limit abuse, and doesn’t log or save it.',
        'Your settings, location and charts are saved on your phone, and may be part of its backups. Deleting the app removes them from the phone.',
      ],
    },
  ],
};
