import { VERIFICATION_CODE_LENGTH } from '@dangol/domain';
import type { ReactElement } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { SignInStatusBanner } from '../../components/auth/SignInStatusBanner';
import { ScreenIntroduction } from '../../components/settings/ScreenIntroduction';
import { Button, FormSection, Screen, TextField } from '../../components/common';
import { usePhoneSignIn } from '../../hooks/auth/usePhoneSignIn';
import { useStrings } from '../../hooks/useStrings';

export function PhoneSignInScreen(): ReactElement {
  const { phone } = useStrings().auth;
  const signIn = usePhoneSignIn();
  const { sentCode } = signIn;
  const isInputComplete = sentCode
    ? signIn.code.length === VERIFICATION_CODE_LENGTH
    : signIn.phoneNumber.trim() !== '';

  return (
    <Screen
      title={phone.title}
      subtitle={phone.step(sentCode ? 2 : 1)}
      footer={
        <>
          <SignInStatusBanner
            errorMessage={signIn.requestError}
            isSlow={signIn.isSlow}
            onRetry={signIn.retry}
          />
          <Button
            label={sentCode ? phone.verify : phone.sendCode}
            variant="accent"
            isLoading={signIn.isPending}
            isDisabled={!isInputComplete}
            onPress={sentCode ? signIn.verifyCode : signIn.sendCode}
          />
        </>
      }
    >
      {sentCode ? (
        <CodeStep signIn={signIn} sentCode={sentCode} />
      ) : (
        <>
          <ScreenIntroduction
            icon="phone-portrait-outline"
            tone="accent"
            title={phone.numberTitle}
            message={phone.numberMessage}
          />
          <FormSection>
            <TextField
              label={phone.numberLabel}
              placeholder={phone.numberPlaceholder}
              hint={phone.numberHint}
              error={signIn.fieldError}
              value={signIn.phoneNumber}
              onChangeText={signIn.setPhoneNumber}
              isDisabled={signIn.isPending && !signIn.isSlow}
              keyboardType="phone-pad"
              autoComplete="tel"
              autoFocus
              onSubmitEditing={signIn.sendCode}
            />
          </FormSection>
        </>
      )}
    </Screen>
  );
}
