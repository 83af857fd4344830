import { once } from 'node:events';

/** Resolves to the output of `child` once that includes `text`, and rejects with it if `child` exits first. */
export function waitForOutput(child, text) {
  return new Promise((resolve, reject) => {
    let output = '';
    const streams = [child.stdout, child.stderr];
    function readChunk(chunk) {
      output += chunk;
      if (output.includes(text)) {
        streams.forEach(stream => stream.off('data', readChunk));
        resolve(output);
      }
    }
    streams.forEach(stream => stream.on('data', readChunk));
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
