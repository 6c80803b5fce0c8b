import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import SectionHeading from '../display/SectionHeading.js';
import PageList from './PageList.js';

const getItemType = ({ heading }) => (heading ? 'heading' : 'item');

const flattenSection = ({ title, items }) =>
  items.length === 0 ? [] : [{ id: title, heading: { title, count: items.length } }, ...items];

/** `sections` is `[{title, items}]`. A section without items is left out. */
const SectionedList = ({ sections, renderItem, ...listProps }) => {
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const renderHeadingOrItem = useCallback(
    ({ item }) =>
      item.heading ? <SectionHeading {...item.heading} style={styles.heading} /> : renderItem(item),
    [renderItem],
  );

  return (
    <PageList
      data={items}
      getItemType={getItemType}
      renderItem={renderHeadingOrItem}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

export default memo(SectionedList);
