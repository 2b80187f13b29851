const SHOWN_MS = 2000;

export function showToast(message) {
  document.querySelector('.toast')?.remove();
  const toast = Object.assign(document.createElement('div'), {
    className: 'toast',
    role: 'status',
    textContent: message,
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), SHOWN_MS);
}
