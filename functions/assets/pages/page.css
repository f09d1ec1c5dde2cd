:root {
  --text: #111827;
  --text-secondary: #4b5563;
  --background: #f9fafb;
  --border: #e5e7eb;
  --link: #c2410c;
  --navy: #1b365d;
  --success: #047857;
  --danger: #b91c1c;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Lexend,
    system-ui,
    Roboto,
    'Noto Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 48px 20px 58px;
  background: #ff8a37;
  text-align: center;
}
header > svg {
  display: block;
  width: 76px;
  height: 76px;
  margin: 0 auto 10px;
}
header p {
  max-width: 36rem;
  margin: 4px auto 0;
  text-wrap: balance;
}
header.success {
  background: var(--success);
  color: #fff;
}
header.warning {
  background: #fbbf24;
}
header.danger {
  background: var(--danger);
  color: #fff;
}
header.neutral {
  background: var(--navy);
  color: #fff;
}
h1 {
  font-size: 1.65rem;
  font-weight: 600;
  line-height: 1.25;
}
h2 {
  font-size: 1.07rem;
  font-weight: 600;
}
b,
strong,
th {
  font-weight: 600;
}
svg {
  flex: none;
  width: 26px;
  height: 26px;
  fill: currentColor;
}
main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 36rem);
  gap: 12px;
  place-content: start center;
  margin-top: -30px;
  padding: 22px 20px;
  border-radius: 30px 30px 0 0;
  background: var(--background);
}
a {
  color: var(--link);
}
:focus-visible {
  outline: 3px solid var(--navy);
  outline-offset: 2px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 1px 6px #11182714;
}
.stack {
  display: grid;
  gap: 8px;
}
.stack ul {
  display: grid;
  gap: 6px;
  padding-inline-start: 1.25em;
}
.muted {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.centered {
  text-align: center;
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
}
.note {
  display: flex;
  gap: 10px;
}
.note svg {
  width: 22px;
  height: 22px;
  color: var(--navy);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button {
  display: flex;
  flex: 1 1 7rem;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: #ff6b35;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.secondary {
  border: 2px solid var(--border);
  background: #fff;
}
.button:active {
  opacity: 0.75;
}
.code {
  color: var(--navy);
  font-size: min(2.25rem, 11vw);
  font-weight: 600;
  letter-spacing: 0.2em;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  justify-content: center;
  padding: 8px 20px 20px;
}
footer a {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 48px;
  color: var(--text-secondary);
  text-decoration: none;
}
@media print {
  body,
  main {
    display: block;
    min-height: 0;
    margin: 0;
    background: none;
  }
  main {
    padding: 12px 0;
  }
  main > * {
    margin-bottom: 12px;
  }
  header[class] {
    padding: 16px;
    border: 3px solid;
    border-radius: 16px;
    background: none;
    color: var(--text);
  }
  .card {
    border: 1px solid var(--text-secondary);
    box-shadow: none;
  }
  li {
    break-inside: avoid;
  }
  footer,
  .button {
    display: none;
  }
}
