:root {
  color-scheme: light;
  --page: #f8fafc;
  --card: #ffffff;
  --map: #f1f5f9;
  --border: #e2e8f0;
  --control-border: #cbd5e1;
  --text: #0f172a;
  --text-secondary: #64748b;
  --text-on-fill: #ffffff;
  --green: #15803d;
  --green-tint: #dcfce7;
  --amber: #b45309;
  --amber-tint: #fef3c7;
  --red: #b91c1c;
  --red-tint: #fee2e2;
  --blue: #1d4ed8;
  --blue-tint: #dbeafe;
  --grey: #475569;
  --grey-tint: #f1f5f9;
  --accent: #22c55e;
  --sidebar: #0f172a;
  --control-height: 44px;
  --control-radius: 12px;
  --card-padding: 20px;
  --gap: 20px;
  --overlay-shadow: 0 16px 40px -8px rgb(15 23 42 / 0.25);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #0b1220;
    --card: #162032;
    --map: #0f172a;
    --border: #2b3a52;
    --control-border: #41536f;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --text-on-fill: #0b1220;
    --green: #4ade80;
    --green-tint: #123524;
    --amber: #fbbf24;
    --amber-tint: #3b2a0b;
    --red: #fca5a5;
    --red-tint: #451a1a;
    --blue: #93c5fd;
    --blue-tint: #172b54;
    --grey: #cbd5e1;
    --grey-tint: #293548;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

ul,
ol {
  list-style: none;
}

a {
  color: var(--blue);
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
}

code {
  font:
    0.8125rem ui-monospace,
    Menlo,
    Consolas,
    monospace;
}

svg {
  flex: none;
}

time {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}

.muted {
  color: var(--text-secondary);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.tone-green {
  background: var(--green-tint);
  color: var(--green);
}

.tone-amber {
  background: var(--amber-tint);
  color: var(--amber);
}

.tone-red {
  background: var(--red-tint);
  color: var(--red);
}

.tone-blue {
  background: var(--blue-tint);
  color: var(--blue);
}

.tone-grey {
  background: var(--grey-tint);
  color: var(--grey);
}

.Toastify {
  --toastify-color-light: var(--card);
  --toastify-text-color-light: var(--text);
  --toastify-icon-color-success: var(--green);
  --toastify-icon-color-error: var(--red);
  --toastify-toast-bd-radius: 14px;
  --toastify-toast-min-height: 56px;
  --toastify-toast-shadow: 0 0 0 1px var(--border), var(--overlay-shadow);

  .Toastify__toast {
    font-family: inherit;
  }

  .Toastify__close-button {
    color: var(--text);
  }
}

@media (prefers-reduced-motion: reduce) {
  .spinner,
  .progress-bar > span,
  .Toastify__toast {
    animation-duration: 0s !important;
  }
}
