import { once } from 'node:events';

/** Resolves when `child` prints `text`, and rejects with its output if it exits first. */
export function waitForOutput(child, text) {
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        if (output.includes(text)) {
          resolve();
        }
      });
    }
    child.on('error', reject);
    child.on('close', () =>
      reject(new Error(`${child.spawnfile} exited: ${output}`)),
    );
  });
}

export async function stopProcess(child, signal) {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
}
