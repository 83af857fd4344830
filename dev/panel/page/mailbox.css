#mails {
  max-height: calc(100vh - 190px);
  overflow-y: auto;
}

#mails:empty,
#mails:not(:empty) + #no-mail {
  display: none;
}

#no-mail {
  padding: 56px 32px;
  border: 1px dashed var(--outline);
  border-radius: 8px;
  text-align: center;
}

#mails li {
  padding: 10px 0;
}

#mails iframe {
  display: block;
  width: 100%;
  height: 380px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #fff;
}

summary {
  display: grid;
  cursor: pointer;
}

summary strong {
  color: var(--link);
}

summary:hover strong {
  text-decoration: underline;
}

.mail-actions {
  flex-wrap: wrap;
  margin: 8px 0;
}

.sign-in-code {
  color: var(--link);
  font-size: 30px;
  font-weight: 600;
  letter-spacing: 0.2em;
  user-select: all;
}
