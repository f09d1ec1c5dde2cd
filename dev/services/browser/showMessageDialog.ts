/** Stands in for a screen of the phone's operating system. Resolves when the dialog closes. */
export function showMessageDialog(title: string, message: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', title);
  dialog.style.cssText = 'max-width:300px;border:0;border-radius:12px;font:16px system-ui';

  const heading = Object.assign(document.createElement('h3'), { textContent: title });
  const paragraph = Object.assign(document.createElement('p'), { textContent: message });
  paragraph.style.cssText = 'white-space:pre-wrap;overflow-wrap:anywhere';
  const closeButton = Object.assign(document.createElement('button'), { textContent: 'Close' });
  closeButton.onclick = () => dialog.close();

  dialog.append(heading, paragraph, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
