import { createTranslator } from '../../shared/i18n';

export const aboutText = createTranslator({
  appName: 'Oftentold',
  tagline: 'They tell the story.\nIt becomes their book.',
  version: 'Version %{version}',
  privacyTitle: 'Privacy',
  privacy: {
    family: {
      title: 'For your family only',
      detail:
        'Your tree, stories and photos open only for the people your family’s owner invites. The QR codes in a printed book play its stories for whoever holds it.',
    },
    server: {
      title: 'Kept on your family’s server',
      detail:
        'Recordings are stored by whoever runs %{host}, and written down by the speech engine they chose.',
    },
    tracking: {
      title: 'No ads and no tracking',
      detail: 'A crash report says where the app failed. It holds no names, addresses or stories.',
    },
    control: {
      title: 'Yours to take or erase',
      detail: 'You can download everything, or delete your account, under Me.',
    },
  },
  creditsTitle: 'Licences and credits',
  credits: {
    geonames: { title: 'GeoNames', detail: 'Place names and positions, adapted. CC BY 4.0.' },
    naturalEarth: { title: 'Natural Earth', detail: 'Map outlines. Public domain.' },
    leaflet: { title: 'Leaflet', detail: 'Map display. BSD 2-Clause License.' },
    fonts: {
      title: 'Literata, Inter and IBM Plex Mono',
      detail:
        'Typefaces, joined in printed books by Noto and Google Sans. SIL Open Font License 1.1.',
    },
    symbols: { title: 'Material Symbols', detail: 'Icons on Android. Apache License 2.0.' },
    expo: { title: 'Expo and React Native', detail: 'The app’s foundation. MIT License.' },
    ffmpeg: {
      title: 'FFmpeg',
      detail: 'Converts recordings on the server and is not part of this app. GNU GPL.',
    },
    silero: {
      title: 'Silero VAD',
      detail: 'Finds speech in recordings, on the server. MIT License.',
    },
    scowl: {
      title: 'SCOWL',
      detail: 'English word list by Kevin Atkinson, on the server. MIT-style licence.',
    },
  },
});
