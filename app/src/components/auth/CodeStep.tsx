import { SECOND_MS, VERIFICATION_CODE_LIFETIME_MS, VERIFICATION_RESEND_INTERVAL_MS } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhoneSignIn, SentCode } from '../../hooks/auth/usePhoneSignIn';
import { useServerNow } from '../../hooks/useServerNow';
import { useStrings } from '../../hooks/useStrings';
import { formatTimer } from '../../lib/dateFormat';
import { Button, FormSection } from '../common';
import { CodeInput } from './CodeInput';
import { ScreenIntroduction } from '../settings/ScreenIntroduction';

export function CodeStep({ signIn, sentCode }: { signIn: PhoneSignIn; sentCode: SentCode }): ReactElement {
  const { phone, errors } = useStrings().auth;
  const elapsedMs = Math.max(0, useServerNow(SECOND_MS) - sentCode.sentAtMs);
  const remainingMs = VERIFICATION_CODE_LIFETIME_MS - elapsedMs;
  const secondsUntilResend = Math.ceil((VERIFICATION_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);
  return (
    <>
      <ScreenIntroduction
        icon="chatbox-ellipses-outline"
        tone="success"
        title={phone.codeTitle}
        message={phone.codeSentTo(sentCode.formattedPhoneNumber)}
      />
      <FormSection>
        <CodeInput
          label={phone.codeLabel}
          hint={phone.expiresIn(formatTimer(remainingMs))}
          error={signIn.fieldError ?? (remainingMs > 0 ? null : errors.code_expired)}
          value={signIn.code}
          onChangeText={signIn.setCode}
        />
      </FormSection>
      <View style={styles.links}>
        <Button
          label={phone.changeNumber}
          variant="link"
          size="small"
          isDisabled={signIn.isPending}
          onPress={signIn.changeNumber}
        />
        <Button
          label={secondsUntilResend > 0 ? phone.resendIn(secondsUntilResend) : phone.resend}
          variant="link"
          size="small"
          isDisabled={secondsUntilResend > 0 || signIn.isPending}
          onPress={signIn.sendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
