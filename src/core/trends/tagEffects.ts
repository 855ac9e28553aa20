import { mean } from 'd3-array';
import { MIN_TAG_NIGHTS } from '../clinical';
import type { Journal, Tag } from '../journal/journal';
import type { AnalyzableNight } from '../night/night';
import { welchP } from './statistics';

export interface TagEffect {
  tag: Tag;
  tagged: AnalyzableNight[];
  untaggedCount: number;
  /** The mean rise with the tag, less the mean rise without it. */
  effectMgdl: number;
  p: number;
}

export function hasTag(journal: Journal, night: AnalyzableNight, key: string): boolean {
  return journal[night.nightDate]?.tags.includes(key) ?? false;
}

/** Largest first, for the tags with enough nights on each side. */
export function tagEffects(
  nights: readonly AnalyzableNight[],
  journal: Journal,
  tags: readonly Tag[],
): TagEffect[] {
  const risesOf = (side: AnalyzableNight[]): number[] => side.map((night) => night.riseMgdl);
  return tags
    .flatMap((tag): TagEffect[] => {
      const tagged = nights.filter((night) => hasTag(journal, night, tag.key));
      const untaggedCount = nights.length - tagged.length;
      if (Math.min(tagged.length, untaggedCount) < MIN_TAG_NIGHTS) return [];
      const withTag = risesOf(tagged);
      const without = risesOf(nights.filter((night) => !hasTag(journal, night, tag.key)));
      const effectMgdl = mean(withTag)! - mean(without)!;
      return [{ tag, tagged, untaggedCount, effectMgdl, p: welchP(withTag, without) }];
    })
    .sort((a, b) => Math.abs(b.effectMgdl) - Math.abs(a.effectMgdl));
}
