.gallery {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.gallery .picture {
  width: 100%;
  scroll-snap-align: start;
}
.gallery .pill {
  inset: auto 14px 14px auto;
}
.product-heading {
  margin-bottom: 6px;
}
.product-heading h1 {
  font-size: 1.1875rem;
  font-weight: 500;
}
.product-heading .price {
  font-size: 1.5rem;
}
.description {
  white-space: pre-line;
}
.buy-bar {
  position: sticky;
  bottom: 0;
  gap: 10px;
  margin: auto calc(-1 * var(--gutter)) -32px;
  padding: 10px var(--gutter) calc(10px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.player {
  display: grid;
  place-items: center;
  background: #0f121e;
}
.player > * {
  grid-area: 1 / 1;
}
.player video {
  width: 100%;
  height: 56vh;
}
.player video:not([controls]) {
  object-fit: cover;
}
.player .play-button {
  position: relative;
}

.countdown {
  text-align: center;
}
.countdown-units {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.countdown-units strong {
  padding: 8px 0;
  border-radius: 12px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
}

.join-heading {
  display: grid;
  justify-items: center;
  gap: 14px;
  margin: 16px 0 -8px;
  text-align: center;
}
.join-heading .logo {
  width: 72px;
  height: 72px;
  font-size: 32px;
}
.points-card {
  padding: 20px;
  border-radius: 20px;
  background: var(--brand);
  box-shadow: var(--hairline);
  color: var(--on-brand);
}
.points-card strong {
  font-size: 2rem;
  line-height: 1.2;
}
.invite-code {
  padding: 10px 10px 10px 14px;
  border: 1px dashed var(--input-border);
  border-radius: 12px;
}
.invite-code strong {
  font-size: 1.125rem;
  letter-spacing: 0.1em;
  line-height: 1.2;
}

.progress {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}
.progress li {
  position: relative;
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 6px;
}
.progress li + li::before {
  content: '';
  position: absolute;
  top: 12px;
  right: calc(50% + 17px);
  width: calc(100% - 34px);
  height: 2px;
  background: var(--border);
}
.progress span {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border: 2px solid var(--border);
  border-radius: 50%;
}
.progress .icon {
  width: 15px;
  height: 15px;
  stroke-width: 3;
}
.progress .progress-done {
  color: var(--text);
  font-weight: 700;
}
.progress .progress-done span {
  border: 0;
  background: var(--brand-text);
  color: #fff;
}
.progress li.progress-done::before {
  background: var(--brand-text);
}
