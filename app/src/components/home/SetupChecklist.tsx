import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useSetupSteps, type SetupStep } from '../../hooks/home/useSetupSteps';
import { useStrings } from '../../hooks/useStrings';
import { AppText, ListGroup, ListRow, Pill, ProgressBar, type IconName } from '../common';

const STEP_ICONS: Record<SetupStep['name'], IconName> = {
  product: 'bag-add-outline',
  payment: 'wallet-outline',
  channel: 'share-social-outline',
  broadcast: 'videocam-outline',
};

export function SetupChecklist(): ReactElement {
  const strings = useStrings().home;
  const steps = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = strings.checklistProgress(doneCount, steps.length);

  return (
    <ListGroup>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {strings.checklistTitle}
        </AppText>
        <View style={styles.progress}>
          <ProgressBar
            progress={doneCount / steps.length}
            accessibilityLabel={progressText}
            style={styles.progressBar}
          />
          <AppText variant="caption" color="secondary">
            {progressText}
          </AppText>
        </View>
      </View>
      {steps.map(({ name, isDone, open }) => (
        <ListRow
          key={name}
          {...strings.steps[name]}
          icon={isDone ? 'checkmark' : STEP_ICONS[name]}
          tone={isDone ? 'success' : 'primary'}
          trailing={isDone ? <Pill label={strings.stepDone} tone="success" /> : undefined}
          onPress={open}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
});
