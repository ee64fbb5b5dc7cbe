import {
  CHANNEL_RETURN_URL,
  CONSENT_ERRORS,
  type ChannelAccountChoice,
  type SocialChatKind,
} from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { AppError, getErrorCode } from '../../lib/appError';
import { getErrorMessage, type Strings } from '../../locales';
import type { ErrorMessages } from '../../locales/errorMessages';
import { useCallSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useStrings } from '../useStrings';

interface PendingAccountChoice {
  kind: SocialChatKind;
  connectionCode: string;
  accounts: ChannelAccountChoice[];
}

export interface ChannelConnection {
  /** Opens the platform's consent page, for a first connection or a reconnection. */
  connect: (kind: SocialChatKind) => void;
  connectingKind: SocialChatKind | null;
  failure: { kind: SocialChatKind; message: string } | null;
  /** Set while the seller has to choose among several Pages. `AccountChoiceSheet` shows it. */
  accountChoice: PendingAccountChoice | null;
  chooseAccount: (accountId: string) => void;
  cancelAccountChoice: () => void;
}

/** Returns the connection code of the callback's deep link, or throws the error that it carries. */
function getConnectionCode(returnedUrl: string): string {
  const parameters = new URL(returnedUrl).searchParams;
  const connectionCode = parameters.get('code');
  if (connectionCode) return connectionCode;
  const errorCode = CONSENT_ERRORS.find((code) => code === parameters.get('error')) ?? 'unknown';
  throw new AppError(errorCode, `Channel callback returned no code: error=${errorCode}`);
}

function getFailureMessage(strings: Strings, kind: SocialChatKind, error: unknown): string {
  const platformMessages: ErrorMessages = strings.channels.accountErrors[kind];
  const errorCode = getErrorCode(error);
  return platformMessages[errorCode] ?? getErrorMessage(strings, errorCode);
}

export function useChannelConnection({ shouldToastFailure = false } = {}): ChannelConnection {
  const { openAuthSession } = useServices();
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const [connectingKind, setConnectingKind] = useState<SocialChatKind | null>(null);
  const [failure, setFailure] = useState<ChannelConnection['failure']>(null);
  const [accountChoice, setAccountChoice] = useState<PendingAccountChoice | null>(null);

  function runConnectionStep(kind: SocialChatKind, step: () => Promise<void>): void {
    if (connectingKind !== null) return;
    setConnectingKind(kind);
    setFailure(null);
    void step()
      .catch((error: unknown) => {
        const message = getFailureMessage(strings, kind, error);
        setFailure({ kind, message });
        if (shouldToastFailure) showToast(message, 'error');
      })
      .finally(() => setConnectingKind(null));
  }

  async function requestConsent(kind: SocialChatKind): Promise<void> {
    const { authorizationUrl } = await callAction('startChannelConnection', { kind });
    const returnedUrl = await openAuthSession(authorizationUrl, CHANNEL_RETURN_URL);
    if (returnedUrl === null) {
      showToast(strings.channels.connectionCancelled, 'info');
      return;
    }
    const connectionCode = getConnectionCode(returnedUrl);
    const { accountChoices } = await callAction('completeChannelConnection', { connectionCode });
    if (accountChoices.length > 0) setAccountChoice({ kind, connectionCode, accounts: accountChoices });
    else showToast(strings.channels.connected(strings.common.channelNames[kind]));
  }

  async function submitAccountChoice(
    { kind, connectionCode }: PendingAccountChoice,
    accountId: string,
  ): Promise<void> {
    await callAction('chooseChannelAccount', { connectionCode, accountId });
    setAccountChoice(null);
    showToast(strings.channels.connected(strings.common.channelNames[kind]));
  }

  return {
    connect: (kind) => runConnectionStep(kind, () => requestConsent(kind)),
    connectingKind,
    failure,
    accountChoice,
    chooseAccount(accountId) {
      if (accountChoice)
        runConnectionStep(accountChoice.kind, () => submitAccountChoice(accountChoice, accountId));
    },
    cancelAccountChoice: () => setAccountChoice(null),
  };
}
