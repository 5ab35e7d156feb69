export const CODE_LENGTH = 6;

/** Returns the code in the field's `text`. A whole pasted code replaces the digits of `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(addedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** "0:09", "15:00" */
export function formatTimer(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
