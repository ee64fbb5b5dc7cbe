import { parseHostname } from '@dangol/domain';
import { useForm, type Form } from '../useForm';
import { useCallSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

export function useCustomDomainForm(): Form<{ hostname: string }> {
  const callAction = useCallSellerAction();
  const { errors } = useStrings().customDomain;
  return useForm({
    initialValues: { hostname: '' },
    validate: ({ hostname }) => ({ hostname: parseHostname(hostname) ? null : ('domain_invalid' as const) }),
    messages: errors,
    errorFields: { domain_invalid: 'hostname', domain_taken: 'hostname' },
    onSubmit: (values) => callAction('setCustomDomain', values),
  });
}
