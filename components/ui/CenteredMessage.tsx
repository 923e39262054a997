import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export interface CenteredMessageProps {
  title: string;
  message?: string;
}

export function CenteredMessage({ title, message }: CenteredMessageProps) {
  return (
    <View style={styles.texts}>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="paragraph" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
});
