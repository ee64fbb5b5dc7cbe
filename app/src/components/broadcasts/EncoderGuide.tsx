import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Chip, Divider } from '../common';
import { NumberedSteps } from '../common/NumberedSteps';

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
      <NumberedSteps steps={strings.steps[selectedProgram]} />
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
});
