import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyView, type EmptyViewProps } from './EmptyView';

/** An EmptyView as a whole screen. It scrolls when large text makes it taller than the phone. */
export function EmptyScreen(props: EmptyViewProps) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <EmptyView {...props} />
    </ScrollView>
  );
}
