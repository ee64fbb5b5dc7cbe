/* The page itself sets --brand, --on-brand, --brand-text and --brand-tint (brandPalette.ts). */
:root {
  --background: #f7f8fc;
  --surface: #fff;
  --border: #e5e7eb;
  --input-border: #c5cad3;
  --text: #111827;
  --text-secondary: #5b6472;
  --danger: #b91c1c;
  --live: #dc2626;
  --scrim: rgb(15 18 30 / 72%);
  --shadow: 0 2px 8px rgb(21 29 79 / 6%);
  /* Keeps a white or pale brand colour visible against a white card. */
  --hairline: inset 0 0 0 1px rgb(0 0 0 / 8%);
  --page-width: 480px;
  --gutter: 16px;
  color-scheme: only light;
  background: #eceef4;
  scroll-padding-top: 76px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: var(--page-width);
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.45 -apple-system,
    'Apple SD Gothic Neo',
    Roboto,
    'Noto Sans KR',
    'Noto Sans CJK KR',
    'Malgun Gothic',
    sans-serif;
  letter-spacing: -0.01em;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}
h2 {
  font-size: 1rem;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
  touch-action: manipulation;
}
a:active,
button:enabled:active,
.choice:active {
  opacity: 0.75;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.grow {
  flex: 1;
  min-width: 0;
}

.muted {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.small {
  font-size: 0.8125rem;
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.accent {
  color: var(--brand-text);
}
.eyebrow {
  color: var(--brand-text);
  font-size: 0.75rem;
  font-weight: 700;
}
.link {
  color: var(--brand-text);
  font-size: 0.875rem;
  font-weight: 700;
}
.price {
  font-size: 1rem;
  white-space: nowrap;
}
.amount {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
  white-space: nowrap;
}
.price-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.two-lines {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
