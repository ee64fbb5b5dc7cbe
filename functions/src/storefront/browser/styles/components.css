.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-play {
  fill: currentColor;
}
.icon-forward {
  width: 18px;
  color: var(--text-secondary);
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 13px;
  background: var(--brand-tint);
  color: var(--brand-text);
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.card-compact {
  padding: 12px;
}
.card-tint {
  background: var(--brand-tint);
  box-shadow: none;
}
.card-tint .icon-tile {
  background: var(--surface);
}
.divided > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 52px;
  padding: 0 20px;
  border-radius: 12px;
  background: var(--brand);
  box-shadow: var(--hairline);
  color: var(--on-brand);
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
}
.button-small {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  font-size: 0.875rem;
  white-space: nowrap;
}
.button-small .icon {
  width: 18px;
  height: 18px;
}
.button-square {
  flex: none;
  width: 52px;
  padding: 0;
}
.button-tint {
  background: var(--brand-tint);
  box-shadow: none;
  color: var(--brand-text);
}
.button-light {
  background: var(--surface);
  color: var(--text);
}
.button-plain {
  min-height: 44px;
  background: none;
  box-shadow: none;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
  text-decoration: underline;
}
.button:disabled {
  background: #f1f5f9;
  box-shadow: none;
  color: #475569;
  cursor: default;
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.play-button {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
}
.play-button .icon {
  width: 34px;
  height: 34px;
}
.glass {
  background: rgb(15 18 30 / 55%);
  color: #fff;
}

.spinner,
[aria-busy] .button[type='submit']::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
[aria-busy] [type='submit'] {
  opacity: 0.7;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 9px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.pill .icon {
  width: 12px;
  height: 12px;
}
.pill-live {
  background: var(--live);
  color: #fff;
  letter-spacing: 0.04em;
}
.pill-live::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
}
.pill-dark {
  background: var(--scrim);
  color: #fff;
}
.pill-success {
  background: #dcfce7;
  color: #15803d;
}
.pill-warning {
  background: #fef3c7;
  color: #92400e;
}
.pill-danger {
  background: #fee2e2;
  color: var(--danger);
}
.pill-info {
  background: #dbeafe;
  color: #1d4ed8;
}
.pill-neutral {
  background: #f1f5f9;
  color: #475569;
}

.banner {
  padding: 10px 12px;
  border-radius: 10px;
  background: #fef3c7;
  color: #92400e;
  font-size: 0.875rem;
}
.banner-danger {
  background: #fee2e2;
  color: var(--danger);
}
.banner:empty {
  display: none;
}
.toast {
  position: fixed;
  bottom: 96px;
  left: 50%;
  z-index: 3;
  padding: 10px 20px;
  border-radius: 99px;
  background: var(--text);
  color: #fff;
  transform: translateX(-50%);
}

.picture {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  background: var(--brand-tint);
  color: var(--brand-text);
}
.picture > img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.picture > .icon {
  width: 30%;
  min-width: 20px;
  height: auto;
  stroke-width: 1.2;
}
.picture > .pill {
  position: absolute;
  top: 8px;
  left: 8px;
}
.picture-square {
  aspect-ratio: 1;
}
.picture-portrait {
  aspect-ratio: 3 / 4;
  border-radius: 14px;
}
.picture-thumbnail {
  width: 64px;
  height: 64px;
  border-radius: 12px;
}
.picture-fill {
  position: absolute;
  inset: 0;
}
.picture-veil {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(255 255 255 / 55%);
}
.picture-veil .pill {
  padding: 6px 16px;
  background: var(--text);
  color: #fff;
  font-size: 0.875rem;
}
.picture-number {
  position: absolute;
  top: 0;
  left: 0;
  min-width: 22px;
  padding: 1px 4px;
  border-bottom-right-radius: 10px;
  background: var(--text);
  color: #fff;
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--hairline);
  color: var(--brand-text);
  font-size: 17px;
  font-weight: 700;
}
.logo img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: cover;
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
}
.notice :is(h1, h2) {
  font-size: 1.25rem;
}
.notice p {
  max-width: 20em;
  color: var(--text-secondary);
  text-wrap: balance;
}
.notice .button {
  min-width: 180px;
  margin-top: 14px;
}
.notice-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 10px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
}
.notice-icon .icon {
  width: 36px;
  height: 36px;
  stroke-width: 1.5;
}

.facts {
  display: flex;
  flex-direction: column;
  gap: 10px;
  font-size: 0.875rem;
}
.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.facts dt {
  flex: none;
  max-width: 50%;
  color: var(--text-secondary);
}
.facts dd {
  display: flex;
  align-items: center;
  gap: 10px;
  text-align: right;
}
.facts-total {
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
