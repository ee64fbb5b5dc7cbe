import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSlugCheck } from '../../hooks/auth/useSlugCheck';
import { useStoreSetupForm } from '../../hooks/auth/useStoreSetupForm';
import { useAppSelector } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { Banner, FormScreen, FormSection, TextField, type HeaderProps } from '../common';
import { BrandingSections } from '../settings/BrandingSections';
import { EmailField } from '../settings/EmailField';
import { StorePreview } from '../settings/StorePreview';
import { SlugField } from './SlugField';

export function StoreSetupForm({ header }: { header: HeaderProps }): ReactElement {
  const strings = useStrings().storeSetup;
  const navigation = useNavigation();
  const lostStoreName = useAppSelector((state) => state.session.lostStoreName);
  const { form, logo, isOwnerNameAsked, isEmailAsked, setStoreName } = useStoreSetupForm();
  const slugCheck = useSlugCheck(form.values.slug);

  return (
    <FormScreen
      {...header}
      form={form}
      submitLabel={strings.submit}
      submitVariant="accent"
      toolbar={<StorePreview branding={form.values} logo={logo} url={slugCheck.availableUrl} />}
    >
      {lostStoreName ? (
        <Banner tone="warning" icon="lock-closed-outline" message={strings.accessEnded(lostStoreName)} />
      ) : null}
      <Banner
        tone="primary"
        icon="people-outline"
        message={strings.invitedQuestion}
        action={{ label: strings.enterInviteCode, onPress: () => navigation.navigate('JoinStore') }}
      />
      <FormSection>
        <TextField
          label={strings.storeName}
          placeholder={strings.storeNamePlaceholder}
          {...form.getTextFieldProps('name')}
          onChangeText={setStoreName}
        />
        <SlugField {...form.getTextFieldProps('slug')} check={slugCheck} />
      </FormSection>
      <BrandingSections getFieldProps={form.getTextFieldProps} logo={logo} />
      {(isOwnerNameAsked || isEmailAsked) && (
        <FormSection>
          {isOwnerNameAsked && (
            <TextField
              label={strings.ownerName}
              autoComplete="name"
              {...form.getTextFieldProps('ownerName')}
            />
          )}
          {isEmailAsked && (
            <EmailField
              label={strings.statementEmail}
              hint={strings.statementEmailHint}
              {...form.getTextFieldProps('statementEmail')}
            />
          )}
        </FormSection>
      )}
    </FormScreen>
  );
}
