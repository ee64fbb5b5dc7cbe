import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { FormSection, Skeleton } from '../common';

function FieldSkeleton(): ReactElement {
  return (
    <View style={styles.field}>
      <Skeleton width="30%" />
      <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.input} />
    </View>
  );
}

export function SetupSkeleton(): ReactElement {
  const { common } = useStrings();
  return (
    <View style={styles.sections} role="progressbar" aria-label={common.loading} accessible>
      <Skeleton height={104} borderRadius={radius.card} />
      <FormSection>
        <FieldSkeleton />
        <FieldSkeleton />
      </FormSection>
      <FormSection>
        <FieldSkeleton />
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.listGap }, field: { gap: spacing.sm } });
