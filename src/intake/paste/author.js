import {readSender} from './mail_headers';
import {isClosing} from './sign_offs';
import {isName, nameIn} from './signatures';

// The name of "Reader A x", alone or after a closing.
function readSigned({text}) {
  const last = text.replace(/^.*[,!] /, '');
  return isName({text: last}) && !isClosing(last) ? nameIn(last) : '';
}

// Who wrote a mail whose rows `readMail` has marked, or ''. The last name wins,
// since a forwarded message stands below the note that passes it on.
export function findAuthor(rows) {
  const names = rows.map(row => {
    if (row.aside === 'signOff') {
      return readSigned(row);
    }
    return row.aside === 'header' ? readSender(row) : '';
  });
  return names.findLast(Boolean) ?? '';
}
