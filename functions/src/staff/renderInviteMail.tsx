/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime, formatStaffInviteCode, type Language, type Store } from '@dangol/domain';
import type { MailMessage } from '../adapters/mail/mailer';

interface InviteMailFields {
  email: string;
  inviterName: string;
  inviteCode: string;
  expiresAtMs: number;
}

interface InviteMailTexts {
  subject: string;
  introduction: string;
  steps: string[];
  codeIntroduction: string;
  codeValidity: string;
  footer: string;
}

const MAIL_TEXTS: Record<Language, (storeName: string, fields: InviteMailFields) => InviteMailTexts> = {
  en: (storeName, { inviterName, email, expiresAtMs }) => ({
    subject: `Join ${storeName} on Dangol`,
    introduction: `${inviterName} invited you to help with live chat, products and orders.`,
    steps: [
      'Open the Dangol app on your phone.',
      `Sign in with Google or Apple as ${email}.`,
      'The store opens right away.',
    ],
    codeIntroduction: 'Signing in by phone or with another address? Tap “Enter invite code” in the app.',
    codeValidity: `Works once, until ${formatSeoulDateTime(expiresAtMs)} (Korea time).`,
    footer: 'If you weren’t expecting this invite, you can ignore this e-mail.',
  }),
  ko: (storeName, { inviterName, email, expiresAtMs }) => ({
    subject: `${storeName} 스태프로 초대합니다`,
    introduction: `${inviterName} 님이 라이브 채팅, 상품, 주문 관리를 함께할 스태프로 초대했어요.`,
    steps: [
      '휴대폰에서 단골(Dangol) 앱을 열어 주세요.',
      `${email} 계정으로 Google 또는 Apple 로그인을 해 주세요.`,
      '스토어가 바로 열려요.',
    ],
    codeIntroduction: '휴대폰 번호나 다른 계정으로 로그인한다면 앱에서 ‘초대 코드 입력’을 눌러 주세요.',
    codeValidity: `${formatSeoulDateTime(expiresAtMs)}까지 한 번만 사용할 수 있어요.`,
    footer: '모르는 초대라면 이 메일을 무시하셔도 돼요.',
  }),
};

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#F7F8FC;color:#374151;font:15px/1.6 -apple-system,'Apple SD Gothic Neo','Malgun Gothic',Arial,sans-serif;word-break:keep-all;overflow-wrap:anywhere",
  card: 'width:100%;max-width:520px;margin:0 auto;border-spacing:0;background:#FFFFFF;border-radius:20px;overflow:hidden',
  header: 'padding:28px;background:#151D4F;color:#FFFFFF',
  wordmark: 'margin:0 0 20px;color:#FDBA74;font-size:14px;font-weight:700;letter-spacing:2px',
  title: 'margin:0 0 8px;font-size:24px;line-height:1.3',
  introduction: 'margin:0;color:#C7CDF0',
  step: 'margin-bottom:8px;padding-left:4px;color:#111827',
  codeBox: 'padding:20px;background:#EEF1FF;border-radius:16px;text-align:center;font-size:13px',
  code: 'margin:12px 0;color:#1E2B6B;font:700 26px/1.2 Menlo,Consolas,monospace;letter-spacing:2px',
  footer: 'margin:20px 0 0;color:#6B7280;font-size:12px;text-align:center',
};

export function renderInviteMail(
  store: Store,
  fields: InviteMailFields,
): Pick<MailMessage, 'subject' | 'text' | 'html'> {
  const texts = MAIL_TEXTS[store.language](store.name, fields);
  const code = formatStaffInviteCode(fields.inviteCode);
  const document = (
    <html lang={store.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={STYLES.body}>
        <table role="presentation" style={STYLES.card}>
          <tr>
            <td style={STYLES.header}>
              <p style={STYLES.wordmark}>DANGOL</p>
              <h1 style={STYLES.title}>{texts.subject}</h1>
              <p style={STYLES.introduction}>{texts.introduction}</p>
            </td>
          </tr>
          <tr>
            <td style="padding:28px">
              <ol style="margin:0 0 24px;padding-left:20px">
                {texts.steps.map((step) => (
                  <li style={STYLES.step}>{step}</li>
                ))}
              </ol>
              <div style={STYLES.codeBox}>
                {texts.codeIntroduction}
                <p style={STYLES.code}>{code}</p>
                {texts.codeValidity}
              </div>
            </td>
          </tr>
        </table>
        <p style={STYLES.footer}>{texts.footer}</p>
      </body>
    </html>
  );
  const numberedSteps = texts.steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return {
    subject: texts.subject,
    text: [
      texts.introduction,
      numberedSteps,
      texts.codeIntroduction,
      code,
      texts.codeValidity,
      texts.footer,
    ].join('\n\n'),
    html: `<!doctype html>${String(document)}`,
  };
}
