import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/atoms/layout';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

import { TitleBar, type TitleBarProps } from './title-bar';

export interface ScreenProps extends TitleBarProps {
  /** Docked below the scrolling content, within thumb reach. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

function ScreenFrame({
  footer,
  children,
  ...titleBarProps
}: Omit<ScreenProps, 'onRefresh'>): ReactElement {
  const insets = useSafeAreaInsets();
  // A screen without a back button is a tab, and the tab bar covers the bottom inset.
  const paddingBottom = titleBarProps.onBack ? insets.bottom : 0;
  return (
    <View style={[styles.frame, { paddingBottom }]}>
      {titleBarProps.onBack && <TitleBar {...titleBarProps} />}
      {children}
      {footer}
    </View>
  );
}

function useScrollProps(onRefresh: ScreenProps['onRefresh']): ScrollViewProps {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return {
    contentContainerStyle: styles.content,
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={palette.textMuted}
      />
    ),
  };
}

/** A tab's large title scrolls with its content. A title with a back button stays in view. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        {!frameProps.onBack && <TitleBar {...frameProps} />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export interface ListScreenProps<Item> extends ScreenProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** A screen that ends in a list of any length. `children` go above the list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  onRefresh,
  onEndReached,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={onEndReached}
        windowSize={5}
        ListHeaderComponent={
          <Column>
            {!frameProps.onBack && <TitleBar {...frameProps} />}
            {children}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
