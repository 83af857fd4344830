@font-face {
  font-family: Inter;
  src: url('/app/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/app/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#0b5563, #14707f);
  --link: light-dark(#0b5563, #7fd1de);
  --tint: light-dark(#d5eef2, #11434c);
  --surface: light-dark(#f1f4f6, #0e171b);
  --card: light-dark(#fff, #19262c);
  --text: light-dark(#12222a, #edf3f5);
  --muted: light-dark(#4e6069, #a5b5bc);
  --line: light-dark(#d5dde1, #2e3f47);
  --outline: light-dark(#788a93, #6c818a);
  --success: light-dark(#17693a, #7ad79c);
  --danger: light-dark(#b3261e, #ff9289);
  background: var(--surface);
  color: var(--text);
  font:
    15px/1.4 Inter,
    sans-serif;
  text-rendering: geometricPrecision;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

h1 {
  font-size: 22px;
  line-height: 1.2;
}

h2 {
  font-size: 17px;
}

code {
  color: var(--text);
  font: inherit;
  font-weight: 600;
  user-select: all;
}

label,
.muted {
  color: var(--muted);
  font-size: 14px;
}

label {
  display: grid;
  gap: 2px;
}

input,
textarea {
  width: 100%;
  font: inherit;
}

input:not([type='file']),
textarea {
  padding: 7px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: var(--text);
  font-size: 15px;
}

textarea {
  resize: vertical;
}

button,
.button,
::file-selector-button {
  padding: 8px 14px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: var(--link);
  font:
    600 14px/1.4 Inter,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

::file-selector-button {
  margin-right: 10px;
}

:is(button, .button):hover {
  border-color: var(--link);
}

:is(button, .button):active,
button:disabled {
  opacity: 0.6;
}

button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}

.chip {
  margin-left: 4px;
  padding: 1px 8px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--link);
  font-size: 14px;
}

[role='status'] {
  color: var(--success);
  font-size: 14px;
  font-weight: 600;
}

[role='status']:empty {
  display: none;
}

[role='status'].error {
  color: var(--danger);
}
