import { EventEmitter } from 'node:events';
import { writeFileSync } from 'node:fs';
import { mkdir, readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';

/** The mail that the dev panel shows, kept in `directory` as `<index>.eml`. */
export async function openMailbox(directory) {
  const getFilePath = index => path.join(directory, `${index}.eml`);
  const events = new EventEmitter();

  await mkdir(directory, { recursive: true });
  const fileNames = await readdir(directory);
  const mails = await Promise.all(
    fileNames
      .filter(fileName => fileName.endsWith('.eml'))
      .map((_, index) => readFile(getFilePath(index)).then(simpleParser)),
  );

  return {
    getMail: index => mails[index],

    addMail(mail) {
      const index = mails.push(mail) - 1;
      writeFileSync(getFilePath(index), mail.raw);
      events.emit('mail', mail, index);
    },

    /** Calls `listener(mail, index)` for every past and future mail. Returns an unsubscribe function. */
    subscribe(listener) {
      mails.forEach(listener);
      events.on('mail', listener);
      return () => events.off('mail', listener);
    },
  };
}
