body {
  display: flex;
  align-items: start;
}

.stage {
  position: sticky;
  top: 0;
  display: grid;
  place-items: center;
  height: 100vh;
  padding: 0 40px;
  background: light-dark(#dbe7ea, #1f3138);
}

#phone {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #070d10;
  border-radius: 34px;
  background: var(--primary);
  box-shadow: 0 16px 40px #070d1040;
}

main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  align-items: start;
  gap: 16px;
  max-width: 1200px;
  padding: 20px 24px;
}

header,
.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

header {
  grid-column: 1 / -1;
  flex-wrap: wrap;
}

header .grow,
label.grow:has([type='email']) {
  flex-basis: 200px;
}

label.grow {
  flex-basis: 130px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.column {
  display: grid;
  gap: 16px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  overflow-wrap: anywhere;
}

.card h2 + p {
  margin-top: -6px;
}

ul {
  padding: 0;
  list-style: none;
}

li {
  padding: 7px 0;
  border-top: 1px solid var(--line);
}

li:last-child {
  padding-bottom: 0;
}

@media (width < 1200px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }

  .column {
    display: contents;
  }

  #customer-form {
    order: 1;
  }
}

@media (width < 860px) {
  body {
    display: block;
  }

  .stage {
    position: static;
    padding: 0;
  }

  #phone {
    width: min(390px, 100vw - 20px);
  }
}
