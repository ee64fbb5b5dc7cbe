/** @jsxImportSource hono/jsx */
import { MAX_MEMBER_NAME_LENGTH, VERIFICATION_CODE_LENGTH } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { Checkbox, Field, FormError, NOT_BLANK_PATTERN } from './Field';
import { useSite, useView } from './viewContext';

/** Three steps, of which browser/join.ts shows one. A returning member is done after the second. */
export const JoinForm: FC<{ inviteCode: string | undefined }> = ({ inviteCode }) => {
  const { join, errors, policy } = useView().strings;
  return (
    <div data-join>
      <form class="stack" method="post" data-join-step="phone" novalidate>
        <p class="muted">{join.intro}</p>
        <Field
          name="phoneNumber"
          label={join.phone}
          invalidMessage={errors.invalid_phone}
          type="tel"
          autocomplete="tel"
          placeholder="010-0000-0000"
          required
        />
        <FormError />
        <button type="submit" class="button">
          {join.sendCode}
        </button>
      </form>
      <form class="stack" method="post" data-join-step="code" novalidate hidden>
        <p class="muted">{join.codeSent}</p>
        <Field
          name="code"
          label={join.code}
          invalidMessage={join.codeInvalid}
          inputmode="numeric"
          autocomplete="one-time-code"
          pattern={`\\d{${VERIFICATION_CODE_LENGTH}}`}
          required
        />
        <FormError />
        <button type="submit" class="button">
          {join.verify}
        </button>
        <button type="button" class="button button-plain" data-restart-join>
          {join.restart}
        </button>
      </form>
      <form class="stack" method="post" data-join-step="profile" novalidate hidden>
        <p class="muted">{join.verified}</p>
        <Field
          name="name"
          label={join.name}
          invalidMessage={join.nameRequired}
          autocomplete="name"
          maxlength={MAX_MEMBER_NAME_LENGTH}
          pattern={NOT_BLANK_PATTERN}
          required
        />
        <Field
          name="inviteCode"
          label={join.inviteCode}
          value={inviteCode}
          autocapitalize="characters"
          autocomplete="off"
        />
        <div>
          <Checkbox name="hasConsented" label={join.consent} invalidMessage={join.consentRequired} required />
          <a class="checkbox-link" href={`${useSite().basePath}/policy`} target="_blank">
            {policy.title}
          </a>
          <Checkbox name="isLoyalOptIn" label={`${join.loyalOptIn} ${join.optional}`} />
        </div>
        <FormError />
        <button type="submit" class="button">
          {join.submit}
        </button>
      </form>
    </div>
  );
};
