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
