import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Chip, Divider } from '../common';

const ENCODER_PROGRAMS = ['obs', 'prism'] as const;

export function EncoderGuide(): ReactElement {
  const strings = useStrings().broadcasts.encoder;
  const [selectedProgram, setSelectedProgram] = useState<(typeof ENCODER_PROGRAMS)[number]>('obs');
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="title" role="heading">
          {strings.guideTitle}
        </AppText>
        <View role="radiogroup" style={styles.programs}>
          {ENCODER_PROGRAMS.map((program) => (
            <Chip
              key={program}
              label={strings.programs[program]}
              isSelected={program === selectedProgram}
              onPress={() => setSelectedProgram(program)}
            />
          ))}
        </View>
      </View>
      {strings.steps[selectedProgram].map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="pill" color="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText color="body" style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="caption" color="secondary">
        {strings.recommendedSettings}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  programs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  stepText: { flex: 1 },
});
