import { spacing } from '@oftentold/tokens';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../infrastructure/platform/services-context';
import { BookCover, ListGroup, ListRow, Screen, StackHeader, Text } from '../../shared/components';
import { showErrorToast } from '../../shared/feedback';
import { useIsLargeText } from '../../shared/theme';
import { aboutText } from './about-text';

const PRIVACY_TOPICS = [
  { key: 'family', icon: 'lock' },
  { key: 'server', icon: 'storage' },
  { key: 'tracking', icon: 'privacy' },
  { key: 'control', icon: 'download' },
] as const;

const CREDITS = [
  { key: 'geonames', url: 'https://www.geonames.org/about.html' },
  { key: 'naturalEarth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  { key: 'leaflet', url: 'https://github.com/Leaflet/Leaflet/blob/main/LICENSE' },
  { key: 'fonts', url: 'https://openfontlicense.org' },
  { key: 'symbols', url: 'https://github.com/google/material-design-icons' },
  { key: 'expo', url: 'https://github.com/expo/expo/blob/main/LICENSE' },
  { key: 'ffmpeg', url: 'https://ffmpeg.org/legal.html' },
  { key: 'silero', url: 'https://github.com/snakers4/silero-vad' },
  { key: 'scowl', url: 'https://github.com/en-wl/wordlist' },
] as const;

export function AboutScreen(): ReactElement {
  const { appVersion, apiBaseUrl } = useServices();
  const isLargeText = useIsLargeText();
  const { host } = new URL(apiBaseUrl);

  return (
    <Screen header={<StackHeader />}>
      <View style={styles.identity}>
        <BookCover id="0" name={aboutText('appName')} width={84} />
        <View style={styles.titles}>
          <Text variant="eyebrow">{aboutText('version', { version: appVersion })}</Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
            {aboutText('appName')}
          </Text>
          <Text variant="quote" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {aboutText('tagline')}
          </Text>
        </View>
      </View>
      <ListGroup title={aboutText('privacyTitle')}>
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={isLargeText ? undefined : icon}
            titleVariant="bodyStrong"
            title={aboutText(`privacy.${key}.title`)}
            subtitle={aboutText(`privacy.${key}.detail`, { host })}
          />
        ))}
      </ListGroup>
      <ListGroup title={aboutText('creditsTitle')}>
        {CREDITS.map(({ key, url }) => (
          <ListRow
            key={key}
            title={aboutText(`credits.${key}.title`)}
            subtitle={aboutText(`credits.${key}.detail`)}
            onPress={() => void openURL(url).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  titles: {
    flex: 1,
  },
});
