import { readFileSync } from 'node:fs';
import { startChat } from './chat';

// Prints the reply to each opener, to be judged by reading. A line is "situation|message".
const openers = readFileSync(new URL('openers.txt', import.meta.url), 'utf8');
for (const line of openers.trim().split('\n')) {
  const [expected, message = ''] = line.split('|');
  const { text, risk, memory } = await startChat({ localHour: 2 })(message);
  process.stdout.write(`${message}\n  ${expected} / ${risk ?? memory.topic}: ${text}\n\n`);
}
