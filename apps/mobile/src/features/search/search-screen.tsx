import { MAX_SEARCH_TEXT_LENGTH } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  navigateBack,
  QueryListFallback,
  Screen,
  SearchField,
  useIsOnline,
} from '../../shared/components';
import { announceMessage } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { useSearchQuery } from './search-queries';
import { SearchResultList } from './search-result-list';
import { t } from './search-text';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const searchQuery = useSearchQuery(text);
  const isOnline = useIsOnline();
  const isBlank = text.trim() === '';
  const results = isBlank ? undefined : searchQuery.data;
  const resultCount =
    results && results.personIds.length + results.places.length + results.totalStoryCount;

  useEffect(() => {
    if (resultCount !== undefined) announceMessage(t('resultCount', { count: resultCount }));
  }, [resultCount]);

  const header = (
    <View style={styles.header}>
      <IconButton icon="back" label={commonText('back')} onPress={navigateBack} />
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('fieldLabel')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
    </View>
  );

  if (results && resultCount !== 0) {
    return (
      <Screen header={header} isScrollable={false} hasGutter={false}>
        <SearchResultList key={results.text} results={results} />
      </Screen>
    );
  }

  function renderFallback(): ReactElement {
    if (isBlank) {
      return <EmptyState icon="quote" title={t('introTitle')} message={t('introMessage')} />;
    }
    if (results) {
      const message = t('noResultsMessage', { text: results.text });
      return <EmptyState icon="search" title={t('noResultsTitle')} message={message} />;
    }
    if (!isOnline) {
      return <EmptyState icon="offline" title={t('offlineTitle')} message={t('offlineMessage')} />;
    }
    return <QueryListFallback query={searchQuery} />;
  }

  return <Screen header={header}>{renderFallback()}</Screen>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  field: {
    flex: 1,
  },
});
