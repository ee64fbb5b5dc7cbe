.live {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: hidden;
  background: #0f121e;
  color: #fff;
}
.live :focus-visible {
  outline-color: #fff;
}
/* Until the video plays, its poster is a dim backdrop for the stage notices. */
.live > video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  filter: blur(14px) brightness(0.38);
  transform: scale(1.1);
}
.live-playing > video {
  filter: none;
  transform: none;
}
.live > video.landscape {
  object-fit: contain;
  object-position: center 25%;
}

.live-header {
  position: relative;
  padding: calc(10px + env(safe-area-inset-top)) 12px 28px 4px;
  background: linear-gradient(rgb(15 18 30 / 78%), rgb(15 18 30 / 55%) 60px, transparent);
}
.live-header > .row {
  gap: 8px;
}
.live-header .column {
  gap: 0;
}
.live-header h1 {
  font-size: 1rem;
}
.live-home {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-left: 2px;
  gap: 2px;
}
.live-badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 8px 0 0 10px;
}
[data-sound][aria-pressed='true'] .icon-muted,
[data-sound][aria-pressed='false'] .icon-sound {
  display: none;
}

.live-stage {
  position: relative;
  display: grid;
  flex: 1 0 auto;
  place-items: center;
}
.live-stage .notice {
  padding: 0 24px 12px;
}
.live-stage .notice p {
  color: #e5e7eb;
}
.live-stage .notice-icon {
  background: rgb(255 255 255 / 16%);
  color: #fff;
}
.live-connecting {
  display: flex;
  align-items: center;
  gap: 10px;
}

.live-footer {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-height: 0;
  padding: 8px 12px calc(12px + env(safe-area-inset-bottom));
  background: linear-gradient(transparent, rgb(15 18 30 / 55%));
}
.live-footer form .row {
  gap: 8px;
}
.live-footer form .button {
  border-radius: 99px;
}
.live-footer .banner {
  margin-bottom: 8px;
}

.chat {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  width: 84%;
  max-height: 26dvh;
  padding-top: 20px;
  overflow-y: auto;
  scrollbar-width: none;
  mask-image: linear-gradient(transparent, #000 24px);
}
.chat-message {
  padding: 4px 10px;
  border-radius: 14px;
  background: rgb(15 18 30 / 62%);
  font-size: 0.875rem;
}
.chat-message b {
  margin-right: 2px;
  color: #dfe3ee;
}
.chat-reply {
  background: var(--brand);
  color: var(--on-brand);
}
.chat-reply b {
  color: inherit;
}
.chat-box {
  display: flex;
  border-radius: 99px;
  box-shadow: inset 0 0 0 1px rgb(255 255 255 / 35%);
}
.chat-box:focus-within {
  box-shadow: inset 0 0 0 2px #fff;
}
.chat-box input {
  flex: 1;
  min-width: 0;
  padding-left: 16px;
  outline: 0;
}
.chat-box input::placeholder {
  color: #e5e7eb;
}

.pinned {
  gap: 10px;
  padding: 8px 12px 8px 8px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  line-height: 1.3;
}
.pinned :focus-visible {
  outline-color: var(--brand-text);
}
.pinned .button {
  min-width: 72px;
}

/* The video stays in view above the sheet. */
@media (min-height: 481px) {
  .live ~ .sheet {
    max-height: 75dvh;
  }
}

.live ~ .sheet::backdrop {
  background: rgb(15 18 30 / 12%);
}

@media (max-height: 700px) {
  .live-stage .notice-icon {
    display: none;
  }
}

/* With the keyboard open there is room only for the chat. */
@media (max-height: 480px) {
  .live-stage > * {
    display: none;
  }
}
