.field {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.field > :is(label, legend) {
  margin-bottom: 6px;
  padding: 0;
}
.field > :is(label, legend),
.label {
  font-size: 0.875rem;
  font-weight: 700;
}
.field > .row {
  gap: 8px;
}
.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}
.field-error:not(:empty) {
  margin-top: 4px;
}

/* iOS zooms in on an input whose text is under 16px. */
input {
  font-size: 1rem;
}
input[type='number'] {
  appearance: textfield;
}
input::-webkit-inner-spin-button {
  appearance: none;
}
.input {
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
}
.input:focus {
  outline: 2px solid var(--brand-text);
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-size: 0.875rem;
}
.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--brand-text);
}
.checkbox-link {
  display: inline-block;
  margin-left: 32px;
  padding: 6px 0 10px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-decoration: underline;
}

.choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  max-height: 230px;
  overflow-y: auto;
}
.choice {
  position: relative;
  display: grid;
}
.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.choice span {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: baseline;
  gap: 0 6px;
  min-height: 44px;
  padding: 4px 8px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  font-size: 0.875rem;
  text-align: center;
}
.choice small {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}
.choice :checked + span {
  border-color: var(--brand-text);
  background: var(--brand-tint);
  box-shadow: inset 0 0 0 1px var(--brand-text);
  color: var(--brand-text);
  font-weight: 700;
}
.choice :checked + span small {
  color: inherit;
}
.choice :focus-visible + span {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}
.choice :disabled + span {
  border-style: dashed;
  background: var(--background);
  color: var(--text-secondary);
}

.stepper {
  display: flex;
  border: 1px solid var(--input-border);
  border-radius: 10px;
}
.stepper input {
  width: 44px;
  font-weight: 700;
  text-align: center;
}

.saved-address summary {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--background);
  list-style: none;
}
.saved-address summary::-webkit-details-marker {
  display: none;
}
/* While the fields are open they hold the address that will be sent, and the summary would contradict them. */
.saved-address[open] summary {
  display: none;
}
