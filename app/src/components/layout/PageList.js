import { Platform, StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { usePagePadding } from '../../hooks/usePagePadding.js';
import { useSyncNow } from '../../hooks/useSyncStatus.js';
import VirtualList from './VirtualList';

// By default FlashList keeps a visible row in view when the order changes, hiding the new first row.
const SCROLL_ANCHORING = { disabled: true };

// In a browser, 'on-drag' would also blur the search field when a keystroke scrolls the list.
const KEYBOARD_DISMISS_MODE = Platform.select({ native: 'on-drag' });

const getItemId = ({ id }) => id;

/** A virtualised list of synced items that have an `id`, with pull to refresh. */
const PageList = ({ data, contentContainerStyle, ...listProps }) => {
  const padding = usePagePadding();
  const refresh = useAction(useSyncNow());

  return (
    <VirtualList
      data={data}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, contentContainerStyle, data.length === 0 && styles.empty]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});

export default PageList;
