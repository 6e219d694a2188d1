import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { DipoleLines } from '@/components/DipoleLines';
import { MessageView } from '@/components/MessageView';
import { SIZE, SPACING } from '@/design/tokens';
import type { Entry } from '@/storage/Entry';

/** Otherwise a new entry would be added above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

interface EntryListProps<Item> {
  readonly entries: readonly Item[];
  readonly renderRow: (entry: Item) => ReactElement;
  readonly emptyText: { readonly title: string; readonly message: string; readonly action: string };
  readonly onEmptyAction: () => void;
}

export function EntryList<Item extends Entry>(props: EntryListProps<Item>) {
  const { entries, renderRow, emptyText, onEmptyAction } = props;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  if (entries.length === 0) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.empty, { paddingBottom }]}
      >
        <MessageView
          illustration={<DipoleLines width={230} />}
          title={emptyText.title}
          message={emptyText.message}
        >
          <Button label={emptyText.action} onPress={onEmptyAction} />
        </MessageView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: SIZE.screenMargin },
});
