import type { LegalText } from './LegalDocument';

export const TERMS_TEXT: LegalText = {
  title: 'Terms',
  summary: 'These terms apply when you use Starwend, together with those of your app store.',
  sections: [
    {
      icon: 'sparkles-outline',
      heading: 'Free and Premium',
      paragraphs: [
        'The sky map, your first chart, tonight’s Calendar, Aim to the Moon, reminders, widgets, every style and night mode are free. Premium adds unlimited charts, the 30-day Calendar and Aim to planets.',
        'If you had Starwend before version 2.0, you keep the full Calendar. If you bought the one-time unlock, you keep everything.',
      ],
    },
    {
      icon: 'card-outline',
      heading: 'Subscriptions',
      paragraphs: [
        'The store charges your account the price shown, each month or year, until you cancel. A free trial becomes a paid subscription when it ends.',
        'To avoid the next charge, cancel at least 24 hours before it with Manage subscription in Settings. Deleting the app doesn’t cancel. Refunds follow the store’s rules.',
        'After you cancel, Premium lasts to the end of the period you paid for. The charts you have made stay yours to open.',
      ],
    },
    {
      icon: 'cloud-offline-outline',
      heading: 'Premium offline',
      paragraphs: [
        'Premium works for 7 days without a connection. After that, go online for a moment so that the store can confirm it.',
      ],
    },
    {
      icon: 'sunny-outline',
      heading: 'Stay safe',
      paragraphs: [
        'Never look at the Sun without a certified solar filter, least of all through binoculars or a telescope.',
        'Watch your step in the dark, and check that a place is open and safe at night before you go.',
      ],
    },
    {
      icon: 'compass-outline',
      heading: 'Accuracy',
      paragraphs: [
        'Directions, times, sky darkness and the positions of dark places are estimates. Don’t use them for navigation.',
        'Starwend is provided as is, as far as the law allows. Nothing here limits your rights as a consumer.',
      ],
    },
    {
      icon: 'images-outline',
      heading: 'Your photos',
      paragraphs: [
        'Your photos stay yours. If you send us one, you allow us to use it only to improve Charts. Send only photos that you have the right to share.',
      ],
    },
  ],
};
