import type { ReactElement, ReactNode, Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout';
import { space, usePalette } from './theme';
import { useBusy } from './useBusy';

/** A screen's scrolling content. */
export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const paddingBottom = space.l + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.l,
        paddingHorizontal: space.l,
        paddingTop: space.s,
        paddingBottom,
      }}
      {...props}
    />
  );
}

/** Keeps a screen that has no header clear of the status bar. */
export function BelowStatusBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column fill style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </Column>
  );
}

export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { text, raised } = usePalette();
  const [isBusy, start] = useBusy(refresh);
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={start}
      tintColor={text}
      colors={[text]}
      progressBackgroundColor={raised}
    />
  );
}
