import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import SectionHeading from '../../components/display/SectionHeading.js';
import Notice from '../../components/feedback/Notice.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useServerQuery } from '../../hooks/useServerQuery.js';

// These rows are not virtualised, and a keystroke waits while they mount.
const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;
const MAX_ITEM_COUNT = 100;
const DEBOUNCE_MS = 400;

/** `listName` is the field of the response that holds the items. */
const ServerResultSection = ({ title, url, params, listName, emptyMessage, renderItem }) => {
  const [expansion, setExpansion] = useState(null);
  const isExpanded = expansion?.query === params.q;
  const limit = isExpanded ? expansion.limit : FIRST_PAGE_SIZE;
  const { data, latestData, error, isLoading, retry } = useServerQuery(url, {
    params: { ...params, limit },
    debounceMs: isExpanded ? 0 : DEBOUNCE_MS,
  });
  const page = isExpanded ? latestData : data;

  if (error) {
    return (
      <Notice type="warning" title={title} message={error.message} style={styles.status}>
        <Button label="Try again" variant="outline" size="small" onPress={retry} />
      </Notice>
    );
  }
  if (!page?.[listName].length) {
    if (!emptyMessage) return null;
    return isLoading ? (
      <ActivityIndicator aria-label="Loading" color={COLORS.primary} style={styles.status} />
    ) : (
      <Notice type="neutral" message={emptyMessage} />
    );
  }

  return (
    <View role="group" aria-label={title}>
      <SectionHeading title={title} style={styles.status} />
      {page[listName].map(renderItem)}
      {page.next && limit < MAX_ITEM_COUNT ? (
        <Button
          label="Show more"
          variant="text"
          busy={isLoading}
          onPress={() => setExpansion({ query: params.q, limit: limit + PAGE_SIZE })}
        />
      ) : null}
      {page.next && limit >= MAX_ITEM_COUNT ? (
        <Text variant="detail">There are more. Narrow the search to find them.</Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { marginVertical: SPACING.sm },
});

export default ServerResultSection;
