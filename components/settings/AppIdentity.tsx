import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { version } from '@/package.json';

export function AppIdentity() {
  return (
    <View style={styles.identity}>
      <Image source={require('@/assets/icon.png')} style={styles.icon} aria-hidden />
      <View style={styles.texts}>
        <AppText variant="title">Gritstone</AppText>
        <AppText color="textSecondary">Peak District walks, offline</AppText>
        <AppText variant="caption" color="textSecondary">
          Version {version}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  icon: { width: 88, height: 88, borderRadius: RADII.card },
  texts: { maxWidth: '100%' },
});
