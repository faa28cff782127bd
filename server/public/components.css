.mark {
  display: block;
}

.subtitle {
  margin-block: 12px 24px;
  color: var(--muted);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.field {
  margin-top: 12px;
}

.field label {
  display: block;
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.control {
  position: relative;
  display: flex;
  align-items: center;
}

.control .icon {
  position: absolute;
  left: 15px;
  color: var(--muted);
  pointer-events: none;
}

.control input {
  width: 100%;
  padding: 14px 16px 14px calc(1.25em + 24px);
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  caret-color: var(--accent-text);
  font: inherit;
  outline-offset: -1px;
}

.control input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.description {
  display: flex;
  gap: 5px;
  margin-top: 8px;
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.25;
}

.description.error {
  color: var(--danger);
}

.notice {
  display: flex;
  gap: 10px;
  margin-block: 12px 16px;
  padding: 13px 14px;
  border-radius: 14px;
  font-size: 0.875rem;
  font-weight: 600;
}

.notice .icon {
  height: 1.375em;
}

.notice.danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.notice.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  padding: 10px 16px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled,
nav a:active {
  opacity: 0.7;
}

.button.primary {
  min-height: 54px;
  margin-top: 24px;
  background: var(--accent);
  color: #ffffff;
  font-size: 1.0625rem;
}

.button.secondary {
  min-height: 44px;
  background: var(--surface-raised);
  color: var(--foreground);
}

nav {
  margin-top: 9px;
  color: var(--muted);
  font-size: 0.9375rem;
  text-align: center;
}

nav a {
  display: inline-block;
  padding-block: 12px;
  color: var(--accent-text);
  font-weight: 600;
  text-decoration: none;
}

.code-card,
.steps {
  display: grid;
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.code-card code {
  padding-block: 10px;
  font-family: ui-monospace, Menlo, monospace;
  font-size: clamp(1rem, 5.1vw, 1.25rem);
  font-weight: 600;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 2em;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent-text);
  font-weight: 600;
  line-height: 2;
  text-align: center;
}
