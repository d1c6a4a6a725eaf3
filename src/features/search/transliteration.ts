// Metro's inlineRequires evaluates each library at its first use. Both are about 0.5 MB, so they
// are referenced only inside the functions that need them.
import anyAscii from 'any-ascii';
import { pinyin } from 'pinyin-pro';

const HAN_RUN = /\p{Script=Han}+/gu;
const NOT_ASCII_ALPHANUMERIC = /[^a-z0-9]/g;

/** Returns `text` as lower-case ASCII letters and digits. A silent letter such as ь gives ''. */
export function transliterateText(text: string): string {
  // NFC makes a decomposed letter (и and a breve) transliterate like the composed one (й).
  return anyAscii(text.normalize('NFC')).toLowerCase().replace(NOT_ASCII_ALPHANUMERIC, '');
}

/**
 * Maps the UTF-16 offset of each Han character in `label` to its pinyin. Whole runs are converted
 * because a reading depends on the word: 乐 is "yue" in 音乐 and "le" in 快乐.
 */
export function getPinyinByOffset(label: string): Map<number, string> {
  const pinyinByOffset = new Map<number, string>();
  for (const run of label.matchAll(HAN_RUN)) {
    let offset = run.index;
    for (const syllable of pinyin(run[0], { type: 'all', toneType: 'none' })) {
      pinyinByOffset.set(offset, transliterateText(syllable.pinyin || syllable.origin));
      offset += syllable.origin.length;
    }
  }
  return pinyinByOffset;
}
