.sheet {
  width: 100%;
  max-width: var(--page-width);
  max-height: 86dvh;
  margin: auto auto 0;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 26px 26px 0 0;
  background: var(--surface);
  color: var(--text);
}
.sheet[open] {
  display: flex;
  flex-direction: column;
  animation: slide-up 0.22s ease-out;
}
.sheet::backdrop {
  background: rgb(15 18 30 / 45%);
}
@keyframes slide-up {
  from {
    transform: translateY(40%);
    opacity: 0;
  }
}

#sheet-content {
  display: flex;
  flex-direction: column;
  min-height: 0;
  outline: 0;
}
.sheet-close {
  position: absolute;
  top: 10px;
  right: 8px;
  z-index: 1;
  color: var(--text-secondary);
}
.sheet-title {
  padding: 20px 56px 12px 20px;
  font-size: 1.125rem;
}
.sheet-body {
  --bottom-padding: calc(16px + env(safe-area-inset-bottom));
  padding: 0 20px var(--bottom-padding);
  overflow-y: auto;
  overscroll-behavior: contain;
  scroll-padding-block: 40px 150px;
}
.sheet-body > .card {
  padding: 0;
  box-shadow: none;
}
.sheet-body > .payment-card {
  padding: 16px;
  background: var(--background);
}
.sheet-footer {
  position: sticky;
  bottom: calc(-1 * var(--bottom-padding));
  margin: 0 -20px calc(-1 * var(--bottom-padding));
  padding: 12px 20px var(--bottom-padding);
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.sheet-footer .row {
  gap: 20px;
}
.sheet-footer .column {
  gap: 0;
}
.sheet-footer .banner {
  margin-bottom: 10px;
}

.order-placed .notice {
  gap: 2px;
  padding: 28px 0 2px;
}
.order-placed .notice-icon {
  width: 60px;
  height: 60px;
}

.sheet-skeleton {
  display: grid;
  gap: 14px;
  padding: 60px 20px 32px;
}
.skeleton {
  height: 64px;
  border-radius: 12px;
  background: #eef0f5;
  animation: pulse 0.8s infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
