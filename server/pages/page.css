:root {
  color-scheme: light dark;
  --primary: #0b5563;
  --link: #0b5563;
  --surface: #f1f4f6;
  --card: #ffffff;
  --text: #12222a;
  --muted: #4e6069;
  --line: #d5dde1;
  --outline: #788a93;
  --danger: #b3261e;
  --success: #17693a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #14707f;
    --link: #7fd1de;
    --surface: #0e171b;
    --card: #19262c;
    --text: #edf3f5;
    --muted: #a5b5bc;
    --line: #2e3f47;
    --outline: #6c818a;
    --danger: #ff9289;
    --success: #7ad79c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  padding: 18px 16px;
  background: var(--primary);
  color: #ffffff;
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  width: min(100% - 24px, 520px);
  margin: 16px auto;
  padding: 24px 20px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
}

h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}

p {
  white-space: pre-line;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-bottom: 1px solid var(--line);
}

dt {
  max-width: 70%;
  color: var(--muted);
}

dd {
  max-width: 70%;
  font-weight: 600;
  text-align: right;
}

label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}

input,
textarea,
button,
.button {
  width: 100%;
  min-height: 52px;
  padding: 13px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 400;
}

button,
.button {
  border-color: var(--primary);
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button:active,
.button:active {
  opacity: 0.7;
}

.secondary {
  border-color: var(--link);
  background: var(--card);
  color: var(--link);
}

.error {
  color: var(--danger);
}

.checkmark {
  width: 56px;
  fill: none;
  stroke: var(--success);
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.footnote,
footer {
  color: var(--muted);
  font-size: 0.875rem;
}

footer {
  padding: 0 16px 24px;
  text-align: center;
}
