:root {
  color-scheme: light dark;
  --page: #ffffff;
  --card: #f8fafc;
  --border: #e2e8f0;
  --text: #0f172a;
  --muted: #64748b;
  --danger: #b91c1c;
  --accent: #f59e0b;
  --accent-text: #92400e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --border: #334155;
    --text: #ffffff;
    --muted: #94a3b8;
    --danger: #f87171;
    --accent-text: #f59e0b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.5rem;
  font-style: italic;
  font-weight: 800;
  letter-spacing: -0.02em;
}
header svg {
  border-radius: 12px;
  background: var(--accent);
  color: #0f172a;
}
main,
section,
form {
  display: grid;
  gap: 12px;
}
main {
  margin: 32px 0 16px;
}
h1 {
  font-size: 2.25rem;
  line-height: 1.1;
  letter-spacing: -0.02em;
}
h1 + p {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 1.125rem;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
a,
::marker {
  color: var(--accent-text);
  font-weight: 600;
}
label {
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--muted);
  background: var(--page);
  color: inherit;
}
button {
  border: 0;
  background: var(--accent);
  color: #000000;
  font-weight: 700;
  cursor: pointer;
}
button.destructive {
  background: var(--danger);
  color: var(--page);
}
button:active {
  opacity: 0.8;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
[role='alert'] {
  color: var(--danger);
}
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  font-size: 0.875rem;
}
nav a {
  padding: 12px 0;
  color: var(--muted);
}
