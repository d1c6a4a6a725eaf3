// Metro's inlineRequires evaluates pinyin-pro and builds its dictionary at the first Han character.
import { pinyin } from 'pinyin-pro';

import { transliterateText } from './transliteration';

const HAN_RUN = /\p{Script=Han}+/gu;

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
