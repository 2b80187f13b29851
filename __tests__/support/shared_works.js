import fs from 'node:fs';
import path from 'node:path';

const folder = path.join(__dirname, '../../../shared/feedback');

// Real feedback, kept outside the project. Tests skip when there is none.
// Each is `{title, sections, feedback: [{reader, text, notes}]}`.
export const works = (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
  .filter(name => name.endsWith('.json'))
  .sort()
  .map(name => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')));
