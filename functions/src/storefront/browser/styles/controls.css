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
  /* Outlines a white or pale button, which would otherwise look disabled. */
  box-shadow: inset 0 0 0 1px var(--brand-text);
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
  box-shadow: var(--hairline);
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
