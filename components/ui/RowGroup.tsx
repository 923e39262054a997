import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

/** Stacks its children with a separator between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];

  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
