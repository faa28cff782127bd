@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/bricolage-grotesque-bold.woff2') format('woff2');
}

:root {
  --background: #f7f6fb;
  --surface: #ffffff;
  --surface-raised: #eceaf5;
  --border: #e0ddec;
  --foreground: #1a1824;
  --muted: #625e75;
  --accent: #5b4be0;
  --accent-text: #5040d0;
  --accent-soft: #e9e6ff;
  --warning: #845400;
  --warning-soft: #fcefd3;
  --danger: #b92d37;
  --danger-soft: #fde6e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #16151c;
    --surface: #201f29;
    --surface-raised: #2b2a37;
    --border: #33313f;
    --foreground: #f5f4fa;
    --muted: #a4a1b5;
    --accent: #6a5af0;
    --accent-text: #aba3ff;
    --accent-soft: #2a2650;
    --warning: #f4c06a;
    --warning-soft: #382c15;
    --danger: #ff8f8f;
    --danger-soft: #3b1e22;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--foreground);
  font-family: system-ui, sans-serif;
  line-height: 1.375;
  overflow-wrap: break-word;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

main {
  max-width: 440px;
  margin-inline: auto;
  padding: clamp(20px, 12vh - 44px, 44px) 24px 24px;
}

h1 {
  margin-top: 22px;
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  font-size: 2rem;
  line-height: 1.1875;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

@media (max-width: 359px) {
  main {
    padding-inline: 20px;
  }

  h1 {
    margin-top: 16px;
    font-size: 1.75rem;
  }
}
