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
