import {TextDecoder} from '@exodus/bytes/encoding.js';

// Kana and the common kanji start with these bytes, which in Western text are
// rare marks. One alone proves nothing: “’s” is a kanji too.
const startsJapanese = (byte: number) => byte >= 0x81 && byte <= 0x9f;
const JAPANESE_RUN = /[\u3000-\u9fff\uff01-\uff5e]{2}|^[\u3041-\u9fff]\d*$/;

/**
 * Version 2 names no code page, so Japanese Windows' has to be told from the
 * Western one by the file's texts. Give them all to `decode`, and then ask.
 */
export const createCodePageProbe = () => {
  const shiftJis = new TextDecoder('shift_jis');
  let [isValid, looksJapanese] = [true, false];
  return {
    decode: (bytes: Uint8Array) => {
      const text = shiftJis.decode(bytes);
      // MapSource cuts long names, which can split their last character.
      isValid &&= !text.slice(0, -1).includes('\ufffd');
      looksJapanese ||= bytes.some(startsJapanese) && JAPANESE_RUN.test(text);
      return text;
    },
    encoding: () => (isValid && looksJapanese ? 'shift_jis' : 'windows-1252'),
  };
};
