import {
  findTextProblem,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeStaffInviteCode,
  STAFF_INVITE_CODE_LENGTH,
  type SellerActionInput,
} from '@dangol/domain';
import { getAccountName } from '../../services/signIn';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useStrings } from '../useStrings';

export function useJoinStoreForm(): Form<SellerActionInput<'redeemStaffInviteCode'>> {
  const { auth } = useServices();
  const callAction = useCallSellerAction();
  const strings = useStrings();
  return useForm({
    initialValues: { inviteCode: '', displayName: getAccountName(auth) ?? '' },
    validate: ({ inviteCode, displayName }) => ({
      inviteCode:
        normalizeStaffInviteCode(inviteCode).length === STAFF_INVITE_CODE_LENGTH
          ? null
          : ('code_length' as const),
      displayName: findTextProblem(displayName, MAX_DISPLAY_NAME_LENGTH),
    }),
    messages: {
      ...strings.settings.fieldProblems,
      code_length: strings.staff.join.codeLength(STAFF_INVITE_CODE_LENGTH),
    },
    errorFields: { staff_invite_invalid: 'inviteCode' },
    onSubmit: (values) => callAction('redeemStaffInviteCode', values),
  });
}
