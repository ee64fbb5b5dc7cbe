import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { QueryState } from '../../hooks/useQuery';
import { AppText, Icon, QueryFallback, type IconName } from '../common';

interface FeedPlaceholderProps {
  query: QueryState;
  skeleton?: ReactElement;
  icon: IconName;
  title: string;
  message: string;
}

/** What a console list shows without rows. Smaller than EmptyState, which does not fit under the summary. */
export function FeedPlaceholder({
  query,
  skeleton,
  icon,
  title,
  message,
}: FeedPlaceholderProps): ReactElement {
  const emptyState = (
    <View style={styles.empty}>
      <Icon name={icon} size={32} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryFallback query={query} skeleton={skeleton} empty={emptyState} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
