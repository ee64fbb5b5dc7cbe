/** @jsxImportSource hono/jsx */
import type { Broadcast } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import type { FakeServices } from '../fakes/startFakeServices';
import type { ControlSetting } from './controlSettings';

const MAX_LISTED_MESSAGES = 10;

const STYLE_SHEET = `
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 860px; margin: 24px auto; padding: 0 16px; color: #111827 }
  h2 { font-size: 17px; margin: 28px 0 8px }
  form { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; margin: 6px 0 }
  form span { flex: 0 0 280px }
  button { font: inherit; padding: 6px 14px; border: 1px solid #9ca3af; border-radius: 8px; background: white; cursor: pointer }
  button[aria-pressed=true] { background: #1e2b6b; color: white }
  nav a { margin-right: 16px }
  ul { margin: 0; padding-left: 20px; overflow-wrap: anywhere }`;

interface ControlPageProps {
  links: Record<string, string>;
  /** Live and scheduled broadcasts of every store. */
  broadcasts: Broadcast[];
  isEncoderRunning: boolean;
  settings: ControlSetting[];
  fakes: FakeServices;
}

const MessageList: FC<{ title: string; messages: { text: string; href?: string }[] }> = ({
  title,
  messages,
}) => (
  <section>
    <h2>
      {title} ({messages.length})
    </h2>
    <ul>
      {messages
        .slice(-MAX_LISTED_MESSAGES)
        .reverse()
        .map(({ text, href }) => (
          <li>{href ? <a href={href}>{text}</a> : text}</li>
        ))}
    </ul>
  </section>
);

export const ControlPage: FC<ControlPageProps> = ({
  links,
  broadcasts,
  isEncoderRunning,
  settings,
  fakes,
}) => (
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>Dangol dev control</title>
      <style>{STYLE_SHEET}</style>
    </head>
    <body>
      <h1>Dangol dev control</h1>
      <nav>
        {Object.entries(links).map(([label, url]) => (
          <a href={url}>{label}</a>
        ))}
        <a href="/">Refresh</a>
      </nav>

      <h2>Stream test sender: {isEncoderRunning ? 'sending' : 'stopped'}</h2>
      {isEncoderRunning ? (
        <form method="post" action="/encoder/stop">
          <button>Stop sending</button>
        </form>
      ) : (
        broadcasts.map(({ id, title, state }) => (
          <form method="post" action={`/encoder/start/${id}`}>
            <span>
              {title} ({state})
            </span>
            <button>Start sending</button>
          </form>
        ))
      )}
      {broadcasts.length === 0 && <p>Create a broadcast in the app, then refresh this page.</p>}

      <h2>Traffic and faults</h2>
      {settings.map(({ label, choices, selectedChoice }, settingIndex) => (
        <form method="post" action={`/settings/${settingIndex}`}>
          <span>{label}</span>
          {choices.map((choice) => (
            <button name="choice" value={choice} aria-pressed={String(choice === selectedChoice)}>
              {choice}
            </button>
          ))}
        </form>
      ))}

      <MessageList
        title="Mail"
        messages={fakes.inbox.mails.map(({ to, subject }, mailIndex) => ({
          text: `${to.join(', ')}: ${subject}`,
          href: `/mails/${mailIndex}`,
        }))}
      />
      <MessageList
        title="SMS"
        messages={fakes.gateway.smsMessages.map(({ phoneNumber, text }) => ({
          text: `${phoneNumber}: ${text}`,
        }))}
      />
      <MessageList
        title="Purchase links"
        messages={fakes.gateway.purchaseLinks.map(({ phoneNumber, url }) => ({
          text: `${phoneNumber}: ${url}`,
          href: url,
        }))}
      />
      <MessageList
        title="Push notifications"
        messages={fakes.gateway.pushMessages.map(({ title, body }) => ({ text: `${title}: ${body}` }))}
      />
    </body>
  </html>
);
