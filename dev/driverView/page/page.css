@font-face {
  font-family: icons;
  src: url('/icons.ttf');
}
:root {
  --ground: #0a0d13;
  --surface: #121722;
  --border: 1px solid #262e40;
  --text: #edf1f7;
  --muted: #98a2b6;
  --accent: #ff8a3d;
  --hazard: #34d5c4;
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: grid;
  gap: 16px;
  max-width: 1600px;
  margin: auto;
  padding: 16px;
  background: var(--ground);
  color: var(--muted);
  font:
    14px/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
b,
strong,
h1 {
  color: var(--text);
}
i {
  font: 30px/1 icons;
}
header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 10px;
  h1 {
    flex: 1 0 auto;
    font-size: 22px;
  }
  em {
    color: #f59e0b;
    font-style: normal;
  }
  small {
    color: var(--muted);
    font-size: 15px;
    font-weight: 400;
  }
}
#status {
  padding: 6px 14px;
  border-radius: 20px;
  background: color-mix(in srgb, currentColor 13%, transparent);
  color: #fbbf24;
  font-weight: 700;
  &.driving {
    color: #34d399;
  }
}
main,
button,
#messages {
  border: var(--border);
  border-radius: 12px;
  background: var(--surface);
}
main {
  overflow: hidden;
}
#dashboard {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: 16px;
  p {
    flex: 1 0 230px;
  }
  strong {
    font-size: 40px;
  }
  ul {
    display: flex;
    flex: 1 1 320px;
    gap: 8px;
  }
  li {
    --lamp: #fbbf24;
    display: grid;
    flex: 1;
    justify-items: center;
    gap: 4px;
    padding: 10px 0;
    border-radius: 12px;
    background: #1a2130;
    font-size: 12px;
    font-weight: 700;
  }
  .red {
    --lamp: #fb6b6b;
  }
  .lit {
    background: var(--lamp);
    box-shadow: 0 0 20px -4px var(--lamp);
    color: var(--ground);
  }
}
#lesson {
  text-transform: capitalize;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  h2 {
    padding-left: 8px;
    border-left: 4px solid;
    color: var(--accent);
    font-size: 15px;
    line-height: 16px;
  }
  #buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-bottom: 8px;
  }
}
button {
  display: grid;
  flex: 1 0 40%;
  padding: 8px 12px;
  color: inherit;
  font: inherit;
  font-size: 13px;
  text-align: left;
  cursor: pointer;
  &:hover {
    border-color: var(--accent);
  }
  &:active,
  &[aria-pressed='true'] {
    --text: var(--ground);
    background: var(--accent);
    color: var(--ground);
  }
}
#messages {
  flex: 1 0 240px;
  overflow: auto;
  contain: size;
  font-size: 13px;
  overflow-wrap: anywhere;
  li,
  &:empty::before {
    display: grid;
    grid-template-columns: 1fr auto;
    padding: 8px 12px;
    border-bottom: var(--border);
  }
  &:empty::before {
    content: 'Nothing yet. In the app, start a session on this simulator.';
    border: 0;
  }
  span {
    grid-column: 1 / -1;
  }
}
@media (min-width: 1100px) {
  body {
    grid-template-columns: 1fr 330px;
  }
  #lesson {
    text-align: right;
  }
}
