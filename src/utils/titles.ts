/** Services allow an empty title. */
export function getDisplayTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled';
}
