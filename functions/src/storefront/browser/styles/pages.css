.header {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: calc(8px + env(safe-area-inset-top)) 8px 8px var(--gutter);
  background: var(--brand);
  box-shadow: 0 1px rgb(0 0 0 / 8%);
  color: var(--on-brand);
}
.header :focus-visible {
  outline-color: currentColor;
}
.header-store {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 44px;
  font-size: 1.1875rem;
  font-weight: 700;
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 28px;
  padding: 20px var(--gutter) 32px;
}
.page > .notice:only-child {
  margin: auto 0;
}
.page-centered {
  align-items: center;
  justify-content: center;
}
.full-width {
  margin: -20px calc(-1 * var(--gutter)) -10px;
}
.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.section > h2,
.section > .row > h2 {
  font-size: 1.1875rem;
}
.section-link {
  display: flex;
  align-items: center;
  min-height: 44px;
  margin: -8px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.footer {
  display: grid;
  gap: 8px;
  padding: 24px var(--gutter) calc(24px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.footer strong {
  color: var(--text);
  font-size: 0.875rem;
}
.footer dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 0 14px;
  line-height: 1.5rem;
}
.footer-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}
.footer-links a {
  padding: 13px 0;
  color: var(--text);
  text-decoration: underline;
}

.poster {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 20px;
  background: var(--text);
  color: #fff;
}
.poster > .pill {
  position: absolute;
  top: 14px;
  left: 14px;
}
.poster > .icon-button {
  position: absolute;
  top: 10px;
  right: 10px;
}
.poster-caption {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  padding: 56px 18px 18px;
  background: linear-gradient(transparent, rgb(15 18 30 / 62%) 56px, rgb(15 18 30 / 86%));
  font-size: 0.875rem;
}
.poster-caption .button {
  margin-top: 10px;
  border-radius: 99px;
}
.poster-title {
  font-size: 1.5rem;
  line-height: 1.25;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
.product-card {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding-bottom: 12px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.875rem;
}
.product-card > .two-lines {
  margin: 10px 12px 2px;
}
.product-card > .price {
  margin: auto 12px 0;
}

.carousel {
  display: flex;
  gap: 12px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 0 var(--gutter) 4px;
  overflow-x: auto;
  scroll-padding: var(--gutter);
  scroll-snap-type: x proximity;
  scrollbar-width: none;
}
.carousel > li {
  flex: 0 0 152px;
  min-width: 0;
  scroll-snap-align: start;
}
.video-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100%;
  font-size: 0.875rem;
  line-height: 1.35;
}
.video-product {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: auto;
  padding: 6px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.75rem;
  line-height: 1.2;
}
.video-product .picture {
  width: 36px;
  height: 36px;
  border-radius: 8px;
}
.video-product .price {
  overflow: hidden;
  font-size: 0.8125rem;
  text-overflow: ellipsis;
}

.regulars {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 14px 12px;
  line-height: 1.2;
}
.regulars li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.regular-rank {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-weight: 700;
}
.regulars li:nth-child(-n + 3) .regular-rank {
  background: var(--brand);
  color: var(--on-brand);
}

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
