import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { createThemedStyles, usePalette } from '../design/theme';
import { radius, space } from '../design/tokens';
import { AppText } from './AppText';
import type { TouchableProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { pageStyles, Screen } from './Page';

interface RecordListProps<Item> {
  /** Stands above the rows, and scrolls with them. */
  top: ReactNode;
  items: readonly Item[];
  /** The search or filter. When it changes, the list goes back to its top. */
  showing: unknown;
  /** Rows with the same heading are drawn as one card under it. */
  getSection?(item: Item): string;
  renderRow(item: Item, first: boolean): ReactNode;
  empty: ReactElement;
  onEndReached?(): void;
  create: Pick<TouchableProps, 'label' | 'testID' | 'onPress'> & { text: string };
}

/** A tab's long list, with the floating button that adds to it. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { top, items, showing, getSection, renderRow, empty, onEndReached, create } = props;
  const palette = usePalette();
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [showing]);

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    const section = getSection?.(item);
    const isEdge = (neighbour?: Item) => !neighbour || getSection?.(neighbour) !== section;
    const [isFirst, isLast] = [isEdge(items[index - 1]), isEdge(items[index + 1])];
    return (
      <View style={pageStyles.column}>
        {isFirst && section && (
          <AppText
            kind="label"
            color="textMuted"
            role="heading"
            aria-level={3}
            style={[styles.section, index > 0 && styles.laterSection]}
            testID="list-section"
          >
            {section}
          </AppText>
        )}
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
          {renderRow(item, isFirst)}
        </View>
      </View>
    );
  }

  return (
    <Screen>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column gap="xs" style={[pageStyles.column, styles.top]}>
            {top}
          </Column>
        }
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        // Otherwise a new first row would be added above what is in view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <FAB
        icon={() => <Icon name="add" color="onPrimary" size={24} />}
        animated={false}
        label={create.text}
        accessibilityLabel={create.label}
        testID={create.testID}
        color={palette.onPrimary}
        style={styles.create}
        onPress={() => create.onPress()}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  top: { paddingTop: space.md, paddingBottom: space.sm },
  section: { paddingBottom: space.xs },
  laterSection: { paddingTop: space.md },
  content: { paddingBottom: 3 * space.xxl },
  row: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  create: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: 20,
    backgroundColor: palette.primary,
  },
}));
