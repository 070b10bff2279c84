import type { Group, Person } from '../types/api';
import { formatCount } from './formatNumber';

/** Joins the parts that are present: "86 photos · Flickr". */
export function joinSummary(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatGroupSummary({ memberCount, photoCount }: Group): string {
  return joinSummary([
    memberCount !== null && formatCount(memberCount, 'member'),
    photoCount !== null && formatCount(photoCount, 'photo'),
  ]);
}

export function formatPersonSummary({ photoCount, location }: Person): string {
  return joinSummary([photoCount !== null && formatCount(photoCount, 'photo'), location]);
}
