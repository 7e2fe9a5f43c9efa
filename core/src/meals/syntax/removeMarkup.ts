/** A pair of asterisks around words. The sign of "2*100 g" touches a digit on its outer side, and does not match. */
const EMPHASIS = /(?<![\p{L}\d*])(\*{1,2})(?=[^\s*])([^*\n]+)(?<=\S)\1(?![\p{L}\d*])/gu;
const BULLET = /(?<=^|\s)\*(?=\s)/g;
const FIRST_BULLET = /^ *\*\s/m;
const ITEM_NUMBER = /(?<=^|\s)(\d{1,2})(?:[.)]| -)(?=\s)/g;
const FIRST_ITEM_NUMBER = /^ *1(?:[.)]| -)\s/m;
const ITEM_LETTER = /^ *\p{L}\)\s/gmu;

/** Only the next number of the list is a marker, so that the 5 of "1. dumplings 5. 2. tea" stays a count. */
function removeItemNumbers(text: string): string {
  let expectedNumber = 1;
  return text.replace(ITEM_NUMBER, (marker, digits: string) => {
    if (Number(digits) !== expectedNumber) return marker;
    expectedNumber++;
    return '\n';
  });
}

/** Removes the emphasis, bullets and item numbers of a pasted list, which would otherwise be read as amounts. */
export function removeMarkup(text: string): string {
  const plainText = text.replace(EMPHASIS, '$2').replace(ITEM_LETTER, '');
  const unbulletedText = FIRST_BULLET.test(plainText) ? plainText.replace(BULLET, '\n') : plainText;
  return FIRST_ITEM_NUMBER.test(unbulletedText) ? removeItemNumbers(unbulletedText) : unbulletedText;
}
