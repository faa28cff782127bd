// Every page works without this script.

const RESET_DELAY_MS = 3000;

// A double tap on Create account would replace the recovery code page with "already has an account".
document.querySelector('form')?.addEventListener('submit', () => {
  const submitButton = document.querySelector('[type="submit"]');
  submitButton.disabled = true;
  setTimeout(() => (submitButton.disabled = false), RESET_DELAY_MS);
});

// navigator.clipboard is undefined on a plain HTTP origin, where one tap on the code still selects all of it.
const copyButton = document.querySelector('#copy-button');
if (copyButton && navigator.clipboard) {
  const label = copyButton.textContent;
  copyButton.hidden = false;
  copyButton.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(document.querySelector('#recovery-code').textContent);
      copyButton.textContent = 'Copied';
    } catch {
      copyButton.textContent = 'Couldn’t copy';
    }
    setTimeout(() => (copyButton.textContent = label), RESET_DELAY_MS);
  });
}
